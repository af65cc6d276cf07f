import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { AccountProvider } from '../../session/account-context';
import { useServices } from '../../session/services-context';
import { signedInAccountAtom } from '../../session/session-manager';
import { ContentVisibilityContext } from '../../ui/content-visibility';
import { lockStatusAtom } from './app-lock';
import { LockScreen } from './lock-screen';

/** `children` stay mounted while locked, so navigation keeps its state and follows deep links. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { appSwitcher } = useServices();
  const account = useAtomValue(signedInAccountAtom);
  const status = useAtomValue(lockStatusAtom, { store: account?.atomStore });
  const isEnabled = status !== 'disabled';
  const isContentVisible = status === 'disabled' || status === 'unlocked';

  useEffect(() => {
    if (!account) return;
    const promptMessage = t('appLock.unlockPrompt');
    account.appLock.handleAppState(AppState.currentState, promptMessage);
    const subscription = AppState.addEventListener('change', (appState) => {
      account.appLock.handleAppState(appState, promptMessage);
    });
    return () => subscription.remove();
  }, [account, t]);

  useEffect(() => {
    if (!isEnabled) return;
    void appSwitcher?.setPreviewHidden(true);
    return () => void appSwitcher?.setPreviewHidden(false);
  }, [appSwitcher, isEnabled]);

  return (
    <>
      <View
        // Otherwise hiding would create this view natively, and reparent the whole navigator.
        collapsable={false}
        aria-hidden={!isContentVisible}
        style={[styles.content, !isContentVisible && styles.hidden]}
      >
        <ContentVisibilityContext value={isContentVisible}>{children}</ContentVisibilityContext>
      </View>
      {account && !isContentVisible && (
        <View style={StyleSheet.absoluteFill}>
          <AccountProvider account={account}>
            <LockScreen isLocked={status === 'locked'} />
          </AccountProvider>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
