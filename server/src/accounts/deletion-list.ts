import { appendFile, readFile } from 'node:fs/promises';

import { z } from 'zod';

/** The ids of deleted accounts, kept outside the database so that a restore cannot undo them. */
export interface DeletionList {
  add(accountId: string): Promise<void>;
}

/** One id a line. Fails now, and not at someone's deletion, if the file cannot be written. */
export async function openDeletionList(path: string): Promise<DeletionList> {
  await appendFile(path, '');

  return { add: (accountId) => appendFile(path, `${accountId}\n`, { flush: true }) };
}

export async function readDeletionList(path: string): Promise<string[]> {
  const text = await readFile(path, 'utf8');
  const lines = text.split('\n').map((line) => line.trim());

  const idSchema = z.uuid();
  const badLine = lines.findIndex((line) => line !== '' && !idSchema.safeParse(line).success);
  if (badLine !== -1) throw new Error(`Line ${badLine + 1} of ${path} is not an account id.`);

  return lines.filter((line) => line !== '');
}
