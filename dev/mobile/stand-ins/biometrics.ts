import type { Biometrics, OwnerCheck } from '@predictions/mobile/src/device/biometrics';

export interface StandInBiometrics extends Biometrics {
  /** The reason given for each check. */
  asked: string[];
  /** How every check ends from now on. It starts as "confirmed". */
  answerWith(answer: OwnerCheck | Promise<OwnerCheck>): void;
}

export function createStandInBiometrics(): StandInBiometrics {
  const asked: string[] = [];
  let nextAnswer = Promise.resolve<OwnerCheck>('confirmed');

  return {
    asked,
    answerWith(answer) {
      nextAnswer = Promise.resolve(answer);
    },
    checkOwner(reason) {
      asked.push(reason);
      return nextAnswer;
    },
  };
}
