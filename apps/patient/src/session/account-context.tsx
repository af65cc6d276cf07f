import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as AtomProvider } from 'jotai';
import { createContext, type ReactNode, use } from 'react';
import type { Account } from './account';

const AccountContext = createContext<Account | undefined>(undefined);

export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  return (
    <AccountContext value={account}>
      <AtomProvider store={account.atomStore}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </AtomProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountProvider');
  return account;
}
