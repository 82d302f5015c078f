import {
  CATEGORY_LABELS,
  type CategoryScore,
  formatPercent,
  wholePercent,
} from '@predictions/core';
import type { ReactNode } from 'react';

import { BarChart } from '../../ui/bar-chart';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CATEGORY_ICONS } from '../worries/categories';

interface Props {
  categories: readonly CategoryScore[];
  standingOut: readonly CategoryScore[];
}

/** The bars carry only icons, since five names do not fit across a phone. The rows name them. */
export function CategoryChart({ categories, standingOut }: Props): ReactNode {
  const bars = categories.map((entry) => ({
    value: wholePercent(entry.score.calibration),
    standsOut: standingOut.includes(entry),
    mark: <Icon name={CATEGORY_ICONS[entry.category]} size={20} color="muted" />,
  }));

  return (
    <>
      <BarChart label="Accuracy by category, as listed next" bars={bars} max={100} />
      <Column gap="sm">
        {categories.map((entry) => (
          <CategoryRow key={entry.category} {...entry} />
        ))}
      </Column>
    </>
  );
}

function CategoryRow({ category, score }: CategoryScore): ReactNode {
  const name = CATEGORY_LABELS[category];
  const accuracy = formatPercent(score.calibration);

  return (
    <Row
      gap="sm"
      accessible
      aria-label={`${name}: ${accuracy} accuracy, from ${score.resolved} resolved`}
    >
      <Icon name={CATEGORY_ICONS[category]} size={18} color="muted" />
      <Column fill>
        <Text variant="caption">
          {name}
          <Text variant="caption" color="muted">{` · ${score.resolved} resolved`}</Text>
        </Text>
      </Column>
      <Text variant="label">{accuracy}</Text>
    </Row>
  );
}
