import type { ReactNode } from 'react';

import { AccountContext } from '../../shell/account';
import { useAccountIfSignedIn } from '../../shell/phone';

/** Crisis help sits outside the journal's routes, where nothing else provides the account. */
export function IfSignedIn({ children }: { children: ReactNode }): ReactNode {
  const account = useAccountIfSignedIn();

  return account && <AccountContext value={account}>{children}</AccountContext>;
}
