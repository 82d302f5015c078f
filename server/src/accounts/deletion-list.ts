import { appendFile, readFile } from 'node:fs/promises';

import { z } from 'zod';

const deletionSchema = z.object({
  kind: z.enum(['account', 'weeklyEmail']),
  /** A weekly email goes by its unsubscribe token. */
  id: z.uuid(),
});
export type Deletion = z.infer<typeof deletionSchema>;

/** What people have deleted, kept outside the database so that a restore cannot bring it back. */
export interface DeletionList {
  /** Call it before the commit, so that no deletion is confirmed which a restore could undo. */
  add(deletion: Deletion): Promise<void>;
}

/** One deletion a line. Fails now, and not at someone's deletion, if the file cannot be written. */
export async function openDeletionList(path: string): Promise<DeletionList> {
  await appendFile(path, '');

  return { add: ({ kind, id }) => appendFile(path, `${kind} ${id}\n`, { flush: true }) };
}

export async function readDeletionList(path: string): Promise<Deletion[]> {
  const text = await readFile(path, 'utf8');

  return text.split('\n').flatMap((line, index) => {
    const [kind, id] = line.trim().split(' ');
    if (!kind) return [];

    const deletion = deletionSchema.safeParse({ kind, id }).data;
    if (!deletion) throw new Error(`Line ${index + 1} of ${path} is not a deletion.`);
    return deletion;
  });
}
