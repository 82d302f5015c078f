import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../shell/account';
import { useSave } from '../../shell/use-save';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Intro } from '../../ui/intro';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { CodeCard } from './code-card';
import { MissingKeyCard } from './missing-key-card';
import { KNOWS_OF_CODE } from './remembered';

export function RecoveryCodeScreen(): ReactNode {
  const { journal, keys } = useAccount();
  const { status } = useStore(keys.state);
  const hasClosedWords = useStore(journal.state, (state) => state.unopened > 0);
  const code = keys.recoveryCode();
  const olderCodes = keys.olderRecoveryCodes();

  return (
    <Screen title="Recovery code">
      {status === 'unknown' && (
        <EmptyState
          icon="key-outline"
          title="Your code is on its way"
          message="It appears here once this phone has synced for the first time."
        />
      )}
      <MissingKeyCard />
      {code !== null && <CurrentCode code={code} />}
      {code !== null && hasClosedWords && (
        <Notice icon="key-outline" message="Some earlier words need the code that you had before.">
          <Button
            kind="secondary"
            label="Enter an earlier code"
            onPress={() => router.navigate('/settings/enter-code')}
          />
        </Notice>
      )}
      {olderCodes.length > 0 && (
        <Section title="Earlier codes" detail="Keep these too. They open what you wrote before.">
          {olderCodes.map((older) => (
            <CodeCard key={older} code={older} copyLabel="Copy earlier code" />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function CurrentCode({ code }: { code: string }): ReactNode {
  const { local } = useAccount();
  const save = useSave();

  useEffect(() => {
    save(() => local.set(KNOWS_OF_CODE, true));
  }, [local, save]);

  return (
    <>
      <Intro
        title="The key to your words"
        message="A new phone may ask for this code. Keep it in a password manager, or on paper somewhere private."
      />
      <CodeCard code={code} copyLabel="Copy code" />
      <Notice message="We don't have this code, so we can't send it to you. Without it, a new phone still gets your scores and your tree." />
    </>
  );
}
