import { countWorries, createWorrySearch, NO_FILTER, resolvedWorries } from '@predictions/core';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { useWorries } from '../../shell/account';
import { useDateFormat } from '../../shell/use-date-format';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/list-screen';
import { Screen } from '../../ui/screen';
import { WorryRow } from '../worries/worry-row';
import { HistoryFilters } from './history-filters';

export function HistoryScreen(): ReactNode {
  const worries = useWorries();
  const formatDate = useDateFormat('date');
  const [filter, setFilter] = useState(NO_FILTER);
  const settledFilter = useDeferredValue(filter);
  const resolved = useMemo(() => resolvedWorries(worries), [worries]);
  const search = useMemo(() => createWorrySearch(resolved), [resolved]);
  const found = useMemo(() => search(settledFilter), [search, settledFilter]);

  if (resolved.length === 0) {
    return (
      <Screen title="History">
        <EmptyState
          icon="albums-outline"
          title="Nothing resolved yet"
          message="Each worry is kept here once you record what happened."
        />
      </Screen>
    );
  }

  return (
    <ListScreen
      title="History"
      header={
        <HistoryFilters filter={filter} onChange={setFilter} summary={countWorries(found.length)} />
      }
      items={found}
      renderItem={(worry) => (
        <WorryRow worry={worry} status="resolved" when={formatDate(worry.resolvedAt)} />
      )}
      empty={
        <EmptyState
          icon="search-outline"
          title="No worries match"
          message="Try fewer words, or take off a filter."
        >
          <Button kind="secondary" label="Show all" onPress={() => setFilter(NO_FILTER)} />
        </EmptyState>
      }
    />
  );
}
