import { z } from 'zod';

/** The count of invitations sent stops here. */
export const MAX_SENT_INVITATIONS = 1000;

/** All that an inviter ever learns. */
export const invitationsSchema = z.object({
  code: z.string(),
  invited: z.int(),
  /** Includes those who went on to be credited. */
  joined: z.int(),
  credited: z.int(),
});
export type Invitations = z.infer<typeof invitationsSchema>;

export const sentInvitationsSchema = z.object({
  /** One for each time the share sheet opened. The phone picks them, so a retry counts once. */
  ids: z.array(z.uuid()).max(MAX_SENT_INVITATIONS),
});
export type SentInvitations = z.infer<typeof sentInvitationsSchema>;
