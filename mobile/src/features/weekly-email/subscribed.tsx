import type { ReactNode } from 'react';

import { useAccount } from '../../shell/account';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { List, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { useRequest } from './use-request';
import { turnOff } from './weekly-email';

interface Props {
  address: string;
  onChangeAddress: () => void;
}

export function Subscribed({ address, onChangeAddress }: Props): ReactNode {
  const account = useAccount();
  const { start, isBusy, problem } = useRequest(async () => {
    await turnOff(account);
    showToast("The weekly email is off, and we've forgotten your address.");
  });

  return (
    <Screen footer={<Button kind="secondary" label="Turn off" busy={isBusy} onPress={start} />}>
      <Intro
        icon="mail-outline"
        title="Your weekly email is on"
        message="It comes on Monday morning, unless the week was a quiet one."
      />
      <List>
        <ListRow title="Change address" detail={address} onPress={onChangeAddress} />
      </List>
      {problem !== undefined && <Notice tone="attention" message={problem} />}
    </Screen>
  );
}
