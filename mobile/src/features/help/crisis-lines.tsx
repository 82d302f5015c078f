import {
  HELP_REGIONS,
  HELPLINE_DIRECTORY_URL,
  type HelpRegion,
  REGIONAL_HELP,
} from '@predictions/core';
import { type ReactNode, useState } from 'react';

import { useOpenLink } from '../../shell/use-open-link';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/chips';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { CallButtons } from './call-buttons';
import { useHelpRegion } from './use-help-region';

const REGION_OPTIONS = HELP_REGIONS.map((value) => ({ value, label: REGIONAL_HELP[value].name }));

/** Needs only the services, so it also works on the lock screen and when the rest has failed. */
export function CrisisLines(): ReactNode {
  const openLink = useOpenLink();
  const [region, setRegion] = useHelpRegion();
  const [isChoosing, setIsChoosing] = useState(false);

  function choose(next: HelpRegion): void {
    setRegion(next);
    setIsChoosing(false);
  }

  if (isChoosing) {
    return (
      <ChoiceChips
        label="Where are you?"
        options={REGION_OPTIONS}
        value={region}
        onChange={choose}
      />
    );
  }

  return (
    <Column>
      <Card>
        <CallButtons help={REGIONAL_HELP[region]} />
      </Card>
      <List>
        <ListRow
          icon="globe-outline"
          title="More helplines"
          detail="An international directory, at findahelpline.com"
          onPress={() => openLink(HELPLINE_DIRECTORY_URL)}
        />
        <ListRow
          icon="location-outline"
          title="Change country"
          onPress={() => setIsChoosing(true)}
        />
      </List>
    </Column>
  );
}
