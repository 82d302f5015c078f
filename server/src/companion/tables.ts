import type { Generated } from 'kysely';

export type UsageKind = 'message' | 'lesson' | 'report';

/** Only the latest day is kept, so there is no record of how often someone has chatted. */
interface CompanionUsageTable {
  userId: string;
  kind: UsageKind;
  /** An ISO date on the user's own calendar. */
  day: string;
  used: number;
}

interface ReplyReportsTable {
  id: Generated<string>;
  /** A reply can echo what its reader wrote, so it is deleted with their account. */
  userId: string;
  text: string;
  reportedAt: Date;
}

export interface CompanionTables {
  companionUsage: CompanionUsageTable;
  replyReports: ReplyReportsTable;
}
