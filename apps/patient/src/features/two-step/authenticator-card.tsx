import { formatInGroups, type TwoStepSetup } from '@portal/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { Linking, useWindowDimensions } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { CopyableSecret } from './copyable-secret';
import { QrCode } from './qr-code';

/** A narrower window is probably the phone itself, which cannot scan its own screen. */
const MIN_QR_CODE_WINDOW_WIDTH = 600;

export function AuthenticatorCard({ setup }: { setup: TwoStepSetup }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [hasLinkFailed, setHasLinkFailed] = useState(false);

  function openAuthenticator(): void {
    setHasLinkFailed(false);
    Linking.openURL(setup.uri).catch(() => setHasLinkFailed(true));
  }

  return (
    <Card>
      <Heading>{t('twoStep.addTitle')}</Heading>
      {width >= MIN_QR_CODE_WINDOW_WIDTH && (
        <>
          <Text>{t('twoStep.scanHint')}</Text>
          <QrCode value={setup.uri} spokenLabel={t('twoStep.qrCode')} />
        </>
      )}
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t('twoStep.openApp')}
        onPress={openAuthenticator}
      />
      {hasLinkFailed && <Notice tone="warning" message={t('twoStep.noApp')} isAnnounced />}
      <Text color="muted">{t('twoStep.keyHint')}</Text>
      <CopyableSecret
        lines={[formatInGroups(setup.secret, ' ')]}
        clipboardText={setup.secret}
        copyLabel={t('twoStep.copyKey')}
      />
    </Card>
  );
}
