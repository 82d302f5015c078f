import { createContext, type ReactNode, useEffect, useMemo } from 'react';

import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useProvided } from '../../shell/use-provided';
import { type Billing, createBilling } from './billing';

const BillingContext = createContext<Billing | null>(null);

export function BillingProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const account = useAccount();
  const billing = useMemo(() => createBilling(services, account), [services, account]);

  useEffect(() => billing.start(), [billing]);

  return <BillingContext value={billing}>{children}</BillingContext>;
}

export function useBilling(): Billing {
  return useProvided(BillingContext, 'billing');
}
