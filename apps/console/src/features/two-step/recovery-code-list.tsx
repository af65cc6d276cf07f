import type { RecoveryCodes } from '@portal/domain';
import { OneTimeSecret } from '../../ui/one-time-secret';

export function RecoveryCodeList({
  recoveryCodes,
  onDone,
}: RecoveryCodes & { onDone: () => void }) {
  return (
    <OneTimeSecret
      label="Recovery codes"
      secret={recoveryCodes.join('\n')}
      instructions="If you lose your phone, each of these codes signs you in once. Keep this list somewhere safe, away from your phone and this desk."
      onDone={onDone}
    />
  );
}
