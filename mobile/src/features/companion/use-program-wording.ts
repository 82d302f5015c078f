import {
  CHAT_TIMEOUT,
  type ChatRequest,
  lessonAnswerSchema,
  type LessonRequest,
} from '@predictions/core';
import { useEffect, useMemo, useState } from 'react';

import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { chatFailureFor } from './chat-failure';

/**
 * The model's wording of a lesson, with the keyword's placeholder still in it. It is null while
 * waiting and after any failure, which leaves the built-in wording.
 */
export function useProgramWording(request: LessonRequest | null): string | null {
  const { monitoring } = useServices();
  const { api } = useAccount();
  const [wording, setWording] = useState<{ body: ChatRequest; text: string } | null>(null);

  const { day, category = null, hasKeyword = false } = request ?? {};
  const body = useMemo(
    (): ChatRequest | null => (day ? { kind: 'lesson', day, category, hasKeyword } : null),
    [day, category, hasKeyword],
  );

  useEffect(() => {
    if (body === null) return;

    let isWanted = true;
    api
      .request({
        method: 'POST',
        path: '/chat',
        body,
        timeout: CHAT_TIMEOUT,
        response: lessonAnswerSchema,
      })
      .then(({ text }) => {
        if (isWanted) setWording({ body, text });
      })
      .catch((error: unknown) => {
        if (chatFailureFor(error) === 'unexpected') monitoring.report(error);
      });

    return () => {
      isWanted = false;
    };
  }, [api, body, monitoring]);

  return wording?.body === body ? wording.text : null;
}
