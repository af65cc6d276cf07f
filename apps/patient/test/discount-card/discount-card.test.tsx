import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createProblemResponse, mockRoute } from '../support/mock-api';
import { pressControl, renderSignedIn } from '../support/render-app';
import { MAYA, NOW, PRACTICE } from '../support/sample-data';

const CARD = {
  patientId: MAYA.id,
  practiceId: PRACTICE.id,
  bin: '004821',
  pcn: '',
  group: 'RFC200',
  memberId: '0730418826',
  helpText: '',
  issuedAt: NOW,
};

const mockCard = (result) => mockRoute('get', '/discount-card/:patientId', result);

test.each(['BIN: 0 0 4 8 2 1', 'PCN: None'])('a field is spoken as "%s"', async (label) => {
  mockCard(CARD);
  await renderSignedIn('discount-card');
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('a removed card replaces the saved copy', async () => {
  mockCard(CARD);
  await renderSignedIn('discount-card');
  await screen.findByText(CARD.bin);
  await pressControl('Back');
  mockCard(createProblemResponse('not_found'));
  await pressControl('Discount card');
  expect(await screen.findByText('No card issued yet')).toBeOnTheScreen();
});

test("a proxy's 404 is an error, not a missing card", async () => {
  mockCard(new Response('Not Found', { status: 404 }));
  await renderSignedIn('discount-card');
  expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();
});
