import { RECORD_KIND_LABELS } from '@predictions/core';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import type { RefusedRecord } from '../../data/sync/sync';
import { useAccount, useWorry } from '../../shell/account';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Intro } from '../../ui/intro';
import { ListScreen } from '../../ui/list-screen';
import { Text } from '../../ui/text';
import { MissingKeyCard } from '../recovery/missing-key-card';
import { SignInAgainNotice } from '../recovery/sign-in-again-notice';
import { UnreadableNotice } from '../recovery/unreadable-notice';
import { worryText } from '../worries/worry-text';
import { useSyncStatus } from './use-sync-status';

export function SyncScreen(): ReactNode {
  const { sync } = useAccount();
  const { running, refused } = useStore(sync.state);
  const { icon, title, detail } = useSyncStatus();
  const items = useMemo(
    () => refused.map((record) => ({ id: `${record.kind}/${record.id}`, record })),
    [refused],
  );

  const header = (
    <>
      <Intro icon={icon} title={title} message={detail} />
      <SignInAgainNotice />
      <MissingKeyCard />
      <UnreadableNotice />
      {refused.length > 0 && (
        <Text color="muted">
          The server turned these down. They stay on this phone, and an export includes them.
        </Text>
      )}
    </>
  );

  return (
    <ListScreen
      title="Sync"
      header={header}
      items={items}
      renderItem={({ record }) => <RefusedCard {...record} />}
      empty={<></>}
      footer={<Button label="Sync now" busy={running} onPress={() => void sync.run()} />}
    />
  );
}

function RefusedCard({ kind, id, reason }: RefusedRecord): ReactNode {
  const worry = useWorry(kind === 'worry' ? id : undefined);

  return (
    <Card accessible gap="xs">
      <Text numberOfLines={2}>{worry ? worryText(worry) : RECORD_KIND_LABELS[kind]}</Text>
      <Text variant="caption" color="ready">
        {reason}
      </Text>
    </Card>
  );
}
