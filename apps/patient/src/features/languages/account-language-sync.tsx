import { assertSuccess, isTransientError } from '@portal/api-client';
import type { Language } from '@portal/domain';
import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from '../../locales/language-context';
import type { Account } from '../../session/account';
import { signedInAccountAtom } from '../../session/session-manager';

function LanguageSender({ account, language }: { account: Account; language: Language }) {
  const { mutate: sendLanguage } = useMutation(
    {
      mutationFn: (body: { language: Language }) =>
        assertSuccess(account.api.PUT('/account/language', { body })),
      // Changes wait for the network and run serially, so that the latest one is stored last.
      networkMode: 'online',
      scope: { id: 'account-language' },
      retry: (_failureCount, error) => isTransientError(error),
    },
    account.queryClient,
  );

  useEffect(() => sendLanguage({ language }), [language, sendLanguage]);
  return null;
}

/** Sends the language on screen to the API, for the account's pushes and mail. */
export function AccountLanguageSync() {
  const account = useAtomValue(signedInAccountAtom);
  const { language, preference } = useTranslation();
  if (!account || preference === undefined) return null;
  return <LanguageSender key={account.user.id} account={account} language={language} />;
}
