import {
  answerProblem,
  MAX_PEOPLE_TO_CALL,
  type PersonToCall,
  phoneProblem,
} from '@predictions/core';
import type { ReactNode } from 'react';

import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

interface Props {
  people: PersonToCall[];
  /** Off until a save has failed, since every number is wrong while it is half typed. */
  showsProblems: boolean;
  onChange: (people: PersonToCall[]) => void;
}

export function PeopleFields({ people, showsProblems, onChange }: Props): ReactNode {
  function edit(person: PersonToCall, changes: Partial<PersonToCall>): void {
    onChange(people.map((each) => (each === person ? { ...person, ...changes } : each)));
  }

  return (
    <Section title="People I can call" detail="A friend, a relative, your doctor or therapist.">
      {people.map((person, index) => (
        <Card key={index}>
          <Row spread>
            <Text variant="tag" color="muted">
              Person {index + 1}
            </Text>
            <IconButton
              icon="close"
              label={`Remove person ${index + 1}`}
              onPress={() => onChange(people.filter((each) => each !== person))}
            />
          </Row>
          <TextField
            label="Name"
            autoCapitalize="words"
            value={person.name}
            error={answerProblem(person.name)}
            onChangeText={(name) => edit(person, { name })}
          />
          <TextField
            label="Phone number"
            inputMode="tel"
            value={person.phone}
            error={showsProblems ? phoneProblem(person.phone) : undefined}
            onChangeText={(phone) => edit(person, { phone })}
          />
        </Card>
      ))}
      {people.length < MAX_PEOPLE_TO_CALL && (
        <Button
          kind="secondary"
          icon="add"
          label="Add a person"
          onPress={() => onChange([...people, { name: '', phone: '' }])}
        />
      )}
    </Section>
  );
}
