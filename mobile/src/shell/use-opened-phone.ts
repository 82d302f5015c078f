import { useEffect, useState } from 'react';

import { openPhone, type Phone } from '../data/phone';
import type { Services } from './services';

type Opening = { status: 'opening' } | { status: 'failed' } | { status: 'open'; phone: Phone };

export function useOpenedPhone(services: Services): { opening: Opening; retry: () => void } {
  const [opening, setOpening] = useState<Opening>({ status: 'opening' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const opened = tryToOpen(services);
    void opened.then(setOpening);

    return () => void opened.then(close);
  }, [services, attempt]);

  return { opening, retry: () => setAttempt(attempt + 1) };
}

async function tryToOpen(services: Services): Promise<Opening> {
  try {
    const phone = await services.monitoring.time('open', () => openPhone(services));
    return { status: 'open', phone };
  } catch (error) {
    services.monitoring.report(error);
    return { status: 'failed' };
  }
}

function close(opening: Opening): void {
  if (opening.status === 'open') opening.phone.close();
}
