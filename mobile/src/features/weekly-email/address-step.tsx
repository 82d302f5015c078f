import type { ReactNode } from 'react';

import { useAccount } from '../../shell/account';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { useRequest } from './use-request';
import { sendCode } from './weekly-email';

interface Props {
  address: string;
  onChange: (address: string) => void;
  onSent: () => void;
}

export function AddressStep({ address, onChange, onSent }: Props): ReactNode {
  const account = useAccount();
  const sending = useRequest(() => sendCode(account, address).then(onSent));

  return (
    <Screen
      footer={<Button label="Send me a code" busy={sending.isBusy} onPress={sending.start} />}
    >
      <Intro
        title="Your week, on Monday"
        message="The email has your numbers and categories, and never your words. A quiet week sends nothing."
      />
      <TextField
        label="Email address"
        hint="Choose an inbox that only you read. We use it for nothing else."
        value={address}
        error={sending.problem}
        readOnly={sending.isBusy}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={onChange}
        onSubmitEditing={sending.start}
      />
    </Screen>
  );
}
