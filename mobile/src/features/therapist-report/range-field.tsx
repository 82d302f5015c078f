import type { Period, RangePreset, ReportRange } from '@predictions/core';
import type { ReactNode } from 'react';

import { ChoiceChips, type Option } from '../../ui/chips';
import { DayField } from './day-field';

type Chosen = RangePreset | 'picked';

const OPTIONS: Option<Chosen>[] = [
  { value: 'week', label: '7 days' },
  { value: 'month', label: '30 days' },
  { value: 'quarter', label: '90 days' },
  { value: 'all', label: 'All time' },
  { value: 'picked', label: 'Pick dates' },
];

interface Props {
  range: ReportRange;
  /** The days that the range covers now. */
  period: Period;
  onChange: (range: ReportRange) => void;
}

export function RangeField({ range, period, onChange }: Props): ReactNode {
  const isPicked = typeof range === 'object';

  function choose(chosen: Chosen): void {
    onChange(chosen === 'picked' ? { from: period.start, to: period.end - 1 } : chosen);
  }

  return (
    <>
      <ChoiceChips
        label="How far back?"
        options={OPTIONS}
        value={isPicked ? 'picked' : range}
        onChange={choose}
      />
      {isPicked && (
        <>
          <DayField
            label="From"
            value={range.from}
            onChange={(from) => onChange({ ...range, from })}
          />
          <DayField label="To" value={range.to} onChange={(to) => onChange({ ...range, to })} />
        </>
      )}
    </>
  );
}
