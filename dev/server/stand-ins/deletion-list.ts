import type { DeletionList } from '@predictions/server/src/accounts/deletion-list';

export interface MemoryDeletionList extends DeletionList {
  ids: string[];
}

export function createMemoryDeletionList(): MemoryDeletionList {
  const ids: string[] = [];

  return {
    ids,
    add(accountId) {
      ids.push(accountId);
      return Promise.resolve();
    },
  };
}
