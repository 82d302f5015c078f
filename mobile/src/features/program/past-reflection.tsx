import type { RecordOf } from '@predictions/core';
import type { ReactNode } from 'react';

import { useServices } from '../../shell/services';
import { useSave } from '../../shell/use-save';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useProgramActions } from './use-program';

interface Props {
  question: string;
  finish: RecordOf<'finished'>;
}

export function PastReflection({ question, finish }: Props): ReactNode {
  const { dialogs } = useServices();
  const actions = useProgramActions();
  const save = useSave();

  async function confirmAndErase(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this reflection?',
      message: 'The words leave all of your phones. The day stays done.',
      confirmLabel: 'Delete',
      destructive: true,
    });

    if (isConfirmed) save(() => actions.eraseReflection(finish));
  }

  return (
    <Card>
      <Row align="flex-start" gap="xs">
        <Column gap="xs" fill accessible>
          <Text variant="tag" color="muted">
            {question}
          </Text>
          <Text>{finish.reflection}</Text>
        </Column>
        <IconButton
          icon="trash-outline"
          label="Delete reflection"
          onPress={() => void confirmAndErase()}
        />
      </Row>
    </Card>
  );
}
