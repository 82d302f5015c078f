import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { List, ListRow } from '../../ui/list';
import { Screen } from '../../ui/screen';

export function CompanionIntro({ onAgree }: { onAgree: () => void }): ReactNode {
  return (
    <Screen footer={<Button label="I understand" onPress={onAgree} />}>
      <Intro
        title="An AI, not a person"
        message="The companion can help you talk a worry through. Our server reads your messages in order to answer."
      />
      <List>
        <ListRow
          icon="lock-closed-outline"
          title="What is sent"
          detail="Your last 20 messages and your totals for each category. The server forgets them once it has answered, and your history is stored encrypted."
        />
        <ListRow
          icon="medkit-outline"
          title="It is not therapy"
          detail="It can be wrong. It can't diagnose anything or tell you what will happen, and it may not be suitable for people under 18."
        />
        <ListRow
          icon="help-buoy-outline"
          title="It can't help in an emergency"
          detail="No person is watching this chat. To find someone to talk to, tap Help at the top of the screen."
        />
      </List>
    </Screen>
  );
}
