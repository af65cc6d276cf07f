import { expect } from '@playwright/test';
import {
  createChart,
  createEmail,
  createInviteCode,
  PASSWORD,
} from '../../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

test.use({ locale: 'es-MX' });

test('a patient completes a whole visit in Spanish', async ({ app, desk, clinic }) => {
  test.slow();
  const chart = await createChart(clinic);
  await desk.signIn({ path: 'requests' });

  await test.step('sign up', async () => {
    await app.open();
    await expect(app.getText('Esta app no es para emergencias')).toBeVisible();
    await expect(app.page.locator('html')).toHaveAttribute('lang', 'es');
    await expectAccessibleScreen(app.page, 'spanish-welcome');
    await app.pressButton('Crear cuenta');
    await app.getField('Código de invitación').fill(await createInviteCode(clinic, chart.id));
    await app.getField('Correo electrónico').fill(createEmail());
    await app.getField('Contraseña').fill(PASSWORD);
    await app.pressButton('Crear cuenta');
    await expect(app.getText('No hay próximas citas')).toBeVisible();
  });

  await test.step('request', async () => {
    await app.pressButton('Solicitar cita');
    await app.getField('Motivo').fill('Tos desde hace dos semanas');
    await expectAccessibleScreen(app.page, 'spanish-request');
    await app.pressButton('Enviar solicitud');
    await expect(app.getText('Solicitud enviada para Maya')).toBeVisible();
    await desk.pressButton('Schedule: Maya Reyes');
    await desk.getText('9:20 AM').click();
    await desk.pressButton('Confirm visit');
    await expect(desk.getText('Every request is answered')).toBeVisible();
    await app.pressButton('Atrás');
    await expect(app.getText(/9:20 a\. ?m\. EST/)).toBeVisible();
    await expectAccessibleScreen(app.page, 'spanish-home');
  });

  await test.step('preregister', async () => {
    await app.pressButton('Citas');
    await app.pressButton(/9:20.*Confirmada/);
    await app.pressButton('Hacer el prerregistro');
    await app.getField('Calle y número').fill('14 Elm Street');
    await app.getField('Ciudad').fill('Albany');
    await app.getField('Código postal').fill('12207');
    await app.getField('Teléfono').fill('212.555.0142');
    await app.getField('Correo electrónico').fill('elena@example.com');
    await app.pressButton('Guardar y enviar');
    await expect(app.getText('Maya Reyes ya tiene su prerregistro')).toBeVisible();
  });

  await test.step('check in', async () => {
    await app.pressButton('Registrar llegada');
    await app.pressButton('Ya llegué');
    await expect(app.getText(/^Registramos su llegada/)).toBeVisible();
    await expectAccessibleScreen(app.page, 'spanish-checked-in');
  });

  await test.step('your turn', async () => {
    await desk.openPage('Today');
    await desk.pressButton('Call in: Maya Reyes');
    await app.pressButton('Entendido');
    await expect(app.getText('Es su turno')).toBeVisible();
  });

  await test.step('message', async () => {
    for (const expectedText of ['Motivo de la consulta', 'Próximas', 'Próxima cita']) {
      await app.pressButton('Atrás');
      await expect(app.getText(expectedText)).toBeVisible();
    }
    await app.pressButton('Mensajes, 1 sin leer');
    await app.pressButton(/^Riverside Family Clinic.*Es su turno/);
    await app.getField('Mensaje').fill('¿Por cuál puerta entro?');
    await app.pressButton('Enviar');
    await expect(app.getText(/^Enviado · 9:00/)).toBeVisible();
    await expect(app.getText('Es su turno. Por favor, pase a la recepción.')).toBeVisible();
    await expectAccessibleScreen(app.page, 'spanish-thread');
  });
});

test("a choice before sign-in overrides the browser's language after a reload", async ({
  app,
  account,
}) => {
  await app.open();
  await app.pressButton('English');
  await app.signIn(account, 'settings');
  await expect(app.page.getByRole('radio', { name: 'English' })).toBeChecked();
  await expect(app.page.locator('html')).toHaveAttribute('lang', 'en');
  await expectAccessibleScreen(app.page, 'language-settings');
});
