import {
  fillLesson,
  type FocusedDay,
  keptWording,
  lessonRequest,
  type ProgramFocus,
} from '@predictions/core';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { useRecords } from '../../shell/account';
import { useSave } from '../../shell/use-save';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useProgramWording } from '../companion/use-program-wording';
import { Lesson } from './lesson';
import { useProgramActions } from './use-program';

interface Props {
  day: FocusedDay;
  focus: ProgramFocus;
  builtIn: string[];
}

/** A lesson that the companion may reword. Wording that arrives mid-read waits for a tap. */
export function WordedLesson({ day, focus, builtIn }: Props): ReactNode {
  const actions = useProgramActions();
  const save = useSave();
  const request = useMemo(() => lessonRequest(day, focus), [day, focus]);
  const kept = keptWording(useRecords('programDay'), request);
  const arrived = useProgramWording(kept === null ? request : null);
  const [showsKept, setShowsKept] = useState(kept !== null);

  useEffect(() => {
    if (arrived !== null) save(() => actions.keepWording(request, arrived));
  }, [actions, arrived, request, save]);

  if (kept !== null && showsKept) {
    return (
      <Column>
        <Lesson paragraphs={fillLesson(kept, focus.keyword)} />
        <Text variant="caption" color="muted">
          Worded by the companion, which is an AI.
        </Text>
        <Button kind="quiet" label="Read the original" onPress={() => setShowsKept(false)} />
      </Column>
    );
  }

  return (
    <Column>
      <Lesson paragraphs={builtIn} />
      {kept !== null && (
        <Button
          kind="quiet"
          label="Read the companion's wording"
          onPress={() => setShowsKept(true)}
        />
      )}
    </Column>
  );
}
