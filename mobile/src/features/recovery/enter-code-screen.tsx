import { type ReactNode, useState } from 'react';

import { useAccount } from '../../shell/account';
import { goBack } from '../../shell/go-back';
import { useServices } from '../../shell/services';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { KNOWS_OF_CODE } from './remembered';

const WRONG_CODE = "That isn't a code for this account. Check each character and try again.";
const NOT_SAVED = "This phone couldn't keep the code just now. Nothing was lost. Please try again.";

export function EnterCodeScreen(): ReactNode {
  const { monitoring } = useServices();
  const { keys, local } = useAccount();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  async function tryCode(): Promise<void> {
    const hadKey = keys.recoveryCode() !== null;
    if (!(await keys.enterRecoveryCode(code))) return setProblem(WRONG_CODE);

    const isCurrentCode = !hadKey && keys.recoveryCode() !== null;
    if (isCurrentCode) local.set(KNOWS_OF_CODE, true);
    showToast('That code worked.');
    goBack();
  }

  async function submit(): Promise<void> {
    if (isBusy) return;
    setProblem(undefined);
    setIsBusy(true);

    try {
      await tryCode();
    } catch (error) {
      monitoring.report(error);
      setProblem(NOT_SAVED);
    }
    setIsBusy(false);
  }

  const footer = <Button label="Open my words" busy={isBusy} onPress={() => void submit()} />;

  return (
    <Screen title="Recovery code" footer={footer}>
      <Intro
        title="Enter your code"
        message="If you still have your other phone, it is there in Settings, under Recovery code."
      />
      <TextField
        label="Your recovery code"
        hint="Capitals, spaces and dashes don't matter."
        value={code}
        error={problem}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        // One line is too short to show the whole code on a small phone.
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onChangeText={setCode}
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  );
}
