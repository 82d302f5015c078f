import type { Worry } from '@predictions/core';

export function worryText(worry: Worry): string {
  return worry.words?.text ?? 'These words need your recovery code';
}
