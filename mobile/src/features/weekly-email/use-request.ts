import { useState } from 'react';
import { ZodError } from 'zod';

import { RefusedError, UnreachableError } from '../../data/api/errors';
import { useServices } from '../../shell/services';

const UNREACHABLE = "We can't reach our server just now. Check your connection and try again.";
const UNEXPECTED = "That didn't work. Please try again.";

interface Request {
  start: () => void;
  isBusy: boolean;
  /** Why the last try failed, in words for the person. */
  problem: string | undefined;
}

export function useRequest(request: () => Promise<void>): Request {
  const { monitoring } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  function explain(error: unknown): string {
    if (error instanceof ZodError) return error.issues[0]?.message ?? UNEXPECTED;
    if (error instanceof RefusedError) return error.message;
    if (error instanceof UnreachableError) return UNREACHABLE;

    monitoring.report(error);
    return UNEXPECTED;
  }

  function start(): void {
    if (isBusy) return;
    setProblem(undefined);
    setIsBusy(true);

    request()
      .catch((error: unknown) => setProblem(explain(error)))
      .finally(() => setIsBusy(false));
  }

  return { start, isBusy, problem };
}
