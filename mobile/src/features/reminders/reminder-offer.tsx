import type { ReactNode } from 'react';

import { useAccountIfSignedIn, usePhone } from '../../shell/phone';
import { useLocalValue } from '../../shell/use-local-value';
import { useSave } from '../../shell/use-save';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { HAS_DECLINED_OFFER } from './remembered';
import { usePermission } from './use-permission';

/** Goes under a worry that was just saved. It gives the reason before the system asks. */
export function ReminderOffer(): ReactNode {
  const { local } = usePhone();
  const preferences = useAccountIfSignedIn()?.preferences.state.getState();
  const hasDeclined = useLocalValue(local, HAS_DECLINED_OFFER);
  const { permission, ask } = usePermission();
  const save = useSave();
  if (permission !== 'askable' || hasDeclined || preferences?.remindersEnabled === false)
    return null;

  return (
    <Notice
      icon="notifications-outline"
      title="Want a reminder?"
      message="We'll tell you when it's time to check, so you can put this down until then. A reminder never shows your words."
    >
      <Row gap="sm" wrap>
        <Button kind="secondary" label="Remind me" onPress={() => void ask()} />
        <Button
          kind="quiet"
          label="No thanks"
          onPress={() => save(() => local.set(HAS_DECLINED_OFFER, true))}
        />
      </Row>
    </Notice>
  );
}
