import { HELPLINE_DIRECTORY_URL, phoneUrl, type RegionalHelp } from '@predictions/core';
import type { ReactNode } from 'react';

import { useOpenLink } from '../../shell/use-open-link';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

/** A region's emergency number and crisis line, each under the reason to use it. */
export function CallButtons({
  help: { name, emergency, line },
}: {
  help: RegionalHelp;
}): ReactNode {
  const openLink = useOpenLink();

  return (
    <Column gap="lg">
      <Column>
        <Text>
          If you might hurt yourself, or anyone is in danger, contact your local emergency services
          now.
        </Text>
        {emergency !== undefined && (
          <Button
            icon="call-outline"
            label={`Call ${emergency}`}
            onPress={() => openLink(phoneUrl('tel', emergency))}
          />
        )}
      </Column>
      <Column gap="xs">
        <Text variant="label">{line?.name ?? 'Talk to someone'}</Text>
        <Text variant="caption" color="muted">
          A person will listen. You don't have to be in danger to reach out.
        </Text>
      </Column>
      {line ? (
        <Column gap="sm">
          <Button
            kind="secondary"
            icon="call-outline"
            label={`Call ${line.number}`}
            onPress={() => openLink(phoneUrl('tel', line.number))}
          />
          {line.takesTexts && (
            <Button
              kind="secondary"
              icon="chatbox-outline"
              label={`Text ${line.number}`}
              onPress={() => openLink(phoneUrl('sms', line.number))}
            />
          )}
          <Text variant="caption" color="muted" centered>
            Numbers for: {name}
          </Text>
        </Column>
      ) : (
        <Button
          icon="globe-outline"
          label="Find a crisis line"
          onPress={() => openLink(HELPLINE_DIRECTORY_URL)}
        />
      )}
    </Column>
  );
}
