import { EMAIL_CODE_LENGTH, EMAIL_CODE_MINUTES } from '@predictions/core';
import { type ReactNode, useState } from 'react';

import { useAccount } from '../../shell/account';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Intro } from '../../ui/intro';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useRequest } from './use-request';
import { sendCode, turnOn } from './weekly-email';

interface Props {
  address: string;
  onConfirmed: () => void;
  onChangeAddress: () => void;
}

export function CodeStep({ address, onConfirmed, onChangeAddress }: Props): ReactNode {
  const account = useAccount();
  const [code, setCode] = useState('');
  const confirming = useRequest(() => turnOn(account, code).then(onConfirmed));
  const resending = useRequest(async () => {
    await sendCode(account, address);
    setCode('');
    showToast('A new code is on its way.');
  });

  return (
    <Screen footer={<Button label="Turn on" busy={confirming.isBusy} onPress={confirming.start} />}>
      <Intro
        title="Check your inbox"
        message={`We sent a code to ${address.trim()}. It works for ${EMAIL_CODE_MINUTES} minutes.`}
      />
      <TextField
        label={`${EMAIL_CODE_LENGTH}-digit code`}
        value={code}
        error={confirming.problem}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={setCode}
        onSubmitEditing={confirming.start}
      />
      <Column gap="xs">
        <Button
          kind="quiet"
          label="Send a new code"
          busy={resending.isBusy}
          onPress={resending.start}
        />
        <FieldError message={resending.problem} />
        <Button kind="quiet" label="Use another address" onPress={onChangeAddress} />
      </Column>
    </Screen>
  );
}
