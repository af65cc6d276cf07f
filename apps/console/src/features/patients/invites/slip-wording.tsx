import type { Language, Relationship } from '@portal/domain';
import type { ReactNode } from 'react';
import { RELATIONSHIP_LABELS } from '../relationship-labels';

interface SlipWording {
  formatTitle: (patientName: string) => string;
  tagline: string;
  codeLabel: string;
  formatExpiry: (date: string, time: string) => string;
  holderLabel: string;
  holders: Record<Relationship, string>;
  renderSteps: (appUrl: string) => ReactNode;
  existingAccount: ReactNode;
  renderHelp: (phone: ReactNode) => ReactNode;
  renderEmergency: (emergencyNumber: string | undefined) => ReactNode;
}

/** The names of buttons match the patient app's catalogs. */
export const SLIP_WORDING: Record<Language, SlipWording> = {
  en: {
    formatTitle: (patientName) => `Patient Portal invite for ${patientName}`,
    tagline: 'Request visits, check in and message us from your phone.',
    codeLabel: 'Your invite code',
    formatExpiry: (date, time) => `Works once, until ${date} at ${time}`,
    holderLabel: 'For',
    holders: RELATIONSHIP_LABELS,
    renderSteps: (appUrl) => (
      <>
        <li>
          Point your phone’s camera at the square, or go to <strong>{appUrl}</strong> and choose{' '}
          <strong>Create account</strong>.
        </li>
        <li>Enter your e-mail and choose a password.</li>
        <li>Type the code above, unless it is already filled in.</li>
      </>
    ),
    existingAccount: (
      <>
        Already have an account? Sign in, tap the name at the top and choose{' '}
        <strong>Add patient</strong>.
      </>
    ),
    renderHelp: (phone) => <>Keep this code private. If you lose it or need help, call {phone}.</>,
    renderEmergency: (emergencyNumber) => (
      <>
        <strong>The app is not for emergencies.</strong> In an emergency, call{' '}
        {emergencyNumber ?? 'your local emergency services'}.
      </>
    ),
  },
  es: {
    formatTitle: (patientName) => `Invitación al Portal del Paciente para ${patientName}`,
    tagline: 'Pida citas, registre su llegada y escríbanos desde su teléfono.',
    codeLabel: 'Su código de invitación',
    formatExpiry: (date, time) => `Sirve una vez, hasta el ${date}, ${time}`,
    holderLabel: 'Para',
    holders: {
      self: 'El paciente',
      child: 'Madre, padre o tutor de un menor',
      dependent: 'Quien cuida a una persona dependiente',
      other: 'Otra persona autorizada',
    },
    renderSteps: (appUrl) => (
      <>
        <li>
          Apunte la cámara de su teléfono al cuadro, o visite <strong>{appUrl}</strong> y elija{' '}
          <strong>Crear cuenta</strong>.
        </li>
        <li>Escriba su correo y elija una contraseña.</li>
        <li>Escriba el código de arriba, si aún no aparece.</li>
      </>
    ),
    existingAccount: (
      <>
        ¿Ya tiene una cuenta? Inicie sesión, toque el nombre en la parte de arriba y elija{' '}
        <strong>Agregar paciente</strong>.
      </>
    ),
    renderHelp: (phone) => (
      <>No comparta este código. Si lo pierde o necesita ayuda, llame al {phone}.</>
    ),
    renderEmergency: (emergencyNumber) => (
      <>
        <strong>La app no es para emergencias.</strong> En una emergencia, llame al{' '}
        {emergencyNumber ?? 'servicio de emergencias local'}.
      </>
    ),
  },
};
