/// <reference types="vite/client" />
import { expect, test } from 'vitest';
import { finderFor } from '../../src/crisis/matching';
import type { Sign } from '../../src/crisis/sign';

const files = import.meta.glob<Record<string, Sign>>(
  ['../../src/crisis/*-signs/*.ts', '../../src/crisis/everyday-causes.ts'],
  { eager: true },
);
const signs = Object.values(files).flatMap((file) => Object.entries(file));

// Exceptions are parsed only once their sign matches, so a typo in one could wait for a real crisis.
test.each(signs)('every phrase of %s is well formed', (_name, { phrases, except = [] }) => {
  const find = finderFor({ phrases: [...phrases, ...except] });

  expect(() => find([])).not.toThrow();
});
