import { useEffect, useId } from 'react';

import { useServices } from '../../../shell/services';

export function useScreenAwake(isNeeded: boolean): void {
  const { keepAwake, monitoring } = useServices();
  const tag = useId();

  useEffect(() => {
    if (!isNeeded) return;

    keepAwake.hold(tag).catch(monitoring.report);

    return () => void keepAwake.release(tag).catch(monitoring.report);
  }, [isNeeded, keepAwake, monitoring, tag]);
}
