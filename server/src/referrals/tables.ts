import type { Generated } from 'kysely';

/** It holds no time, which would still say when a deleted invitee had signed up. */
interface ReferralsTable {
  inviterId: string;
  id: Generated<string>;
  /** Null for an invitation that was only sent, and once the invitee's account is deleted. */
  inviteeId: string | null;
  status: 'sent' | 'joined' | 'credited';
}

export interface ReferralTables {
  inviteCodes: { userId: string; code: string };
  referrals: ReferralsTable;
}
