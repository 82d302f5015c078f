import { MIN_RESOLVED_FOR_INSIGHT } from '@predictions/core';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { ReportLinks } from './report-links';

export function InsightsGate({ resolved }: { resolved: number }): ReactNode {
  const progress = `${resolved} of ${MIN_RESOLVED_FOR_INSIGHT} resolved`;

  return (
    <>
      <EmptyState
        icon="stats-chart-outline"
        title={`Resolve ${MIN_RESOLVED_FOR_INSIGHT} worries to see insights`}
        message="When a deadline passes, record what happened. This page will then set what you feared beside how things went."
      >
        <Column gap="sm">
          <ProgressBar label={progress} fraction={resolved / MIN_RESOLVED_FOR_INSIGHT} />
          <Text variant="caption" color="muted" centered aria-hidden>
            {progress}
          </Text>
        </Column>
      </EmptyState>
      <ReportLinks hasScores={false} />
    </>
  );
}
