export const INVITE_CODE_LENGTH = 8;

/** Leaves out both of each pair that can be misread: 0 and O, 1 and I, 5 and S, and so on. */
export const INVITE_CODE_ALPHABET = 'ACDEFHJKMNPQRTWXY3479';

const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** Forgives case, spaces and dashes. Null when the text cannot be anyone's code. */
export function readInviteCode(text: string): string | null {
  const code = text.replace(/[\s-]/g, '').toUpperCase();

  return CODE_PATTERN.test(code) ? code : null;
}
