import type { AccountTables } from '../accounts/tables';
import type { BillingTables } from '../billing/tables';
import type { CompanionTables } from '../companion/tables';
import type { ReferralTables } from '../referrals/tables';
import type { ReportTables } from '../reports/tables';
import type { SyncTables } from '../sync/tables';

export type Tables = AccountTables &
  CompanionTables &
  ReferralTables &
  BillingTables &
  ReportTables &
  SyncTables;
