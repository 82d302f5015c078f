import {
  availablePresets,
  type DeadlineChoice,
  deadlineFor,
  type DeadlinePreset,
  deadlineRange,
} from '@predictions/core';
import { type ReactNode, useMemo, useState } from 'react';

import { useDateFormat } from '../../../shell/use-date-format';
import { useNow, useTimeZone } from '../../../shell/use-time';
import { ChoiceChips } from '../../../ui/chips';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { DeadlinePicker } from './deadline-picker';

type Chosen = DeadlinePreset | 'picked';

const LABELS: Record<Chosen, string> = {
  hour: 'In an hour',
  tonight: 'Tonight',
  tomorrow: 'Tomorrow',
  week: 'In a week',
  month: 'In a month',
  picked: 'Pick a time',
};

interface Props {
  value: DeadlineChoice;
  error?: string;
  onChange: (deadline: DeadlineChoice) => void;
}

export function DeadlineField({ value, error, onChange }: Props): ReactNode {
  const now = useNow();
  const zone = useTimeZone();
  const formatTime = useDateFormat('dayAndTime');
  const [isPicking, setIsPicking] = useState(false);

  // Calendar arithmetic is slow on Hermes, and the form draws again at every keystroke.
  const { presets, deadline } = useMemo(
    () => ({
      presets: availablePresets(now, zone),
      deadline: deadlineFor(value, now, zone),
    }),
    [value, now, zone],
  );
  const choices: Chosen[] = [...presets, 'picked'];

  function choose(chosen: Chosen): void {
    setIsPicking(chosen === 'picked');
    onChange(chosen === 'picked' ? deadline : chosen);
  }

  return (
    <Column gap="sm">
      <ChoiceChips
        label="When will you know?"
        options={choices.map((choice) => ({ value: choice, label: LABELS[choice] }))}
        value={typeof value === 'number' ? 'picked' : value}
        onChange={choose}
        error={error}
      />
      {isPicking && (
        <DeadlinePicker
          value={deadline}
          range={deadlineRange(now)}
          zone={zone}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
      <Text variant="caption" color="muted">
        Ready to check on {formatTime(deadline)}
      </Text>
    </Column>
  );
}
