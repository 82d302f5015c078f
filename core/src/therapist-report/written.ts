import type { Worry } from '../worry/worry';

export function reportedText({ words }: Worry): string {
  return words?.text ?? '(These words could not be opened on this phone.)';
}

/** What else a user may have written about a worry. Each is an empty string when they did not. */
export const WRITTEN_DETAILS: { label: string; read: (worry: Worry) => string }[] = [
  { label: 'Worst case', read: ({ words }) => words?.worst ?? '' },
  { label: 'Best case', read: ({ words }) => words?.best ?? '' },
  { label: 'Most likely', read: ({ words }) => words?.likely ?? '' },
  { label: 'Note', read: ({ reflection }) => reflection?.note ?? '' },
  { label: 'How I coped', read: ({ reflection }) => reflection?.coping ?? '' },
];
