import { inChatOrder } from '@predictions/core';
import { type ReactNode, useMemo } from 'react';
import { z } from 'zod';

import type { LocalValue } from '../../data/local-values';
import { useAccount, useRecords } from '../../shell/account';
import { useLocalValue } from '../../shell/use-local-value';
import { useSave } from '../../shell/use-save';
import { RequiresSubscription } from '../paywall/requires-subscription';
import { useAllows } from '../paywall/use-allows';
import { OpenChat, ReadOnlyChat } from './chat-views';
import { CompanionIntro } from './companion-intro';

const HAS_AGREED: LocalValue<boolean> = {
  key: 'hasAgreedToCompanion',
  schema: z.boolean(),
  fallback: false,
};

export function CompanionScreen(): ReactNode {
  const { local } = useAccount();
  const save = useSave();
  const isAllowed = useAllows('chat');
  const hasAgreed = useLocalValue(local, HAS_AGREED);
  const records = useRecords('chatMessage');
  const messages = useMemo(() => inChatOrder(records), [records]);

  if (!isAllowed && messages.length > 0) return <ReadOnlyChat messages={messages} />;

  return (
    <RequiresSubscription feature="chat">
      {hasAgreed ? (
        <OpenChat messages={messages} />
      ) : (
        <CompanionIntro onAgree={() => save(() => local.set(HAS_AGREED, true))} />
      )}
    </RequiresSubscription>
  );
}
