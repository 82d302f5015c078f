import {
  isSafetyPlanEmpty,
  type PersonToCall,
  phoneUrl,
  readSafetyPlan,
  SAFETY_PLAN_PARTS,
} from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useRecords } from '../../shell/account';
import { useOpenLink } from '../../shell/use-open-link';
import { Answers } from '../../ui/answers';
import { Button } from '../../ui/button';
import { List, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { PART_WORDING } from './safety-plan-parts';

const TITLE = 'Your safety plan';

function openEditor(): void {
  router.navigate('/safety-plan');
}

export function SafetyPlanSection(): ReactNode {
  const plan = readSafetyPlan(useRecords('exerciseSession'));

  if (isSafetyPlanEmpty(plan)) {
    return (
      <Section
        title={TITLE}
        detail="Your warning signs, what helps, and who to call. Write it in a calmer moment, and it will be here in a hard one."
      >
        <Button kind="secondary" label="Write a safety plan" onPress={openEditor} />
      </Section>
    );
  }

  return (
    <Section title={TITLE}>
      <Answers
        answers={SAFETY_PLAN_PARTS.map((part) => ({
          label: PART_WORDING[part].label,
          text: plan[part],
        }))}
      />
      {plan.people.length > 0 && (
        <List>
          {plan.people.map((person, index) => (
            <PersonRow key={index} person={person} />
          ))}
        </List>
      )}
      <Button kind="quiet" icon="create-outline" label="Edit safety plan" onPress={openEditor} />
    </Section>
  );
}

function PersonRow({ person: { name, phone } }: { person: PersonToCall }): ReactNode {
  const openLink = useOpenLink();

  if (phone === '') return <ListRow icon="person-outline" title={name} />;

  return (
    <ListRow
      icon="call-outline"
      title={`Call ${name || 'this number'}`}
      detail={phone}
      onPress={() => openLink(phoneUrl('tel', phone))}
    />
  );
}
