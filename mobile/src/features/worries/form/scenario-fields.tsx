import { type DraftProblems, MAX_SCENARIO_LENGTH, type WorryDraft } from '@predictions/core';
import { type ReactNode, useState } from 'react';

import { List, ListRow } from '../../../ui/list';
import { Section } from '../../../ui/section';
import { TextField } from '../../../ui/text-field';
import { HelpOffer } from '../../help/help-offer';
import { SCENARIOS } from '../scenarios';

const TITLE = 'Think it through';

interface Props {
  draft: WorryDraft;
  problems: DraftProblems;
  onEdit: (change: Partial<WorryDraft>) => void;
}

export function ScenarioFields({ draft, problems, onEdit }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(() => SCENARIOS.some(({ field }) => draft[field] !== ''));

  if (!isOpen) {
    return (
      <List>
        <ListRow
          icon="git-branch-outline"
          title={TITLE}
          detail="Optional: worst, best and most likely"
          onPress={() => setIsOpen(true)}
        />
      </List>
    );
  }

  return (
    <Section title={TITLE} detail="Fill in any, or none.">
      {SCENARIOS.map(({ field, label, prompt }) => (
        <TextField
          key={field}
          multiline
          label={label}
          placeholder={prompt}
          value={draft[field]}
          limit={MAX_SCENARIO_LENGTH}
          error={problems[field]}
          onChangeText={(text) => onEdit({ [field]: text })}
        />
      ))}
      <HelpOffer texts={[draft.worst, draft.best, draft.likely]} />
    </Section>
  );
}
