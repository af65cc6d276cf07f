import type { UnloadWarning } from '@portal/patient/src/ports/unload-warning';

function requestConfirmation(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

export const browserUnloadWarning: UnloadWarning = {
  setEnabled(isEnabled) {
    if (isEnabled) window.addEventListener('beforeunload', requestConfirmation);
    else window.removeEventListener('beforeunload', requestConfirmation);
  },
};
