import type { RecoveryCodes } from '@portal/domain';
import { useState } from 'react';
import { QueryContent } from '../../layout/query-content';
import { ScreenHeader } from '../../layout/screen-header';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { Notice } from '../../ui/notice';
import { Screen, ScrollContent } from '../../ui/screen';
import { CopyableSecret } from './copyable-secret';
import { EnabledOptions } from './enabled-options';
import { Enrollment } from './enrollment';
import { useTwoStepStatus } from './queries';

function RecoveryCodeList({ recoveryCodes, onDone }: RecoveryCodes & { onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <Notice
        tone="warning"
        title={t('twoStep.saveCodesTitle')}
        message={t('twoStep.saveCodes')}
        isAnnounced
      />
      <Card>
        <CopyableSecret lines={recoveryCodes} copyLabel={t('twoStep.copyCodes')} />
      </Card>
      <Button label={t('twoStep.codesSaved')} onPress={onDone} />
      <DoubleTapGuard />
    </ScrollContent>
  );
}

export function TwoStepScreen() {
  const { t } = useTranslation();
  const query = useTwoStepStatus();
  const [codes, setCodes] = useState<RecoveryCodes>();
  return (
    <Screen header={<ScreenHeader title={t('twoStep.title')} />}>
      {codes ? (
        <RecoveryCodeList {...codes} onDone={() => setCodes(undefined)} />
      ) : (
        <QueryContent query={query}>
          {({ enabled, recoveryCodeCount }) =>
            enabled ? (
              <EnabledOptions recoveryCodeCount={recoveryCodeCount} onCodesReplaced={setCodes} />
            ) : (
              <Enrollment onEnabled={setCodes} />
            )
          }
        </QueryContent>
      )}
    </Screen>
  );
}
