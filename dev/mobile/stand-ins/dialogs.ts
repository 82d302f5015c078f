import type { Dialogs, Question } from '@predictions/mobile/src/device/dialogs';

export interface StandInDialogs extends Dialogs {
  asked: Question[];
  /** How every question is answered from now on. It starts as yes. */
  answerWith(answer: boolean): void;
}

export function createStandInDialogs(): StandInDialogs {
  const asked: Question[] = [];
  let isConfirming = true;

  return {
    asked,
    answerWith(answer) {
      isConfirming = answer;
    },
    confirm(question) {
      asked.push(question);
      return Promise.resolve(isConfirming);
    },
  };
}
