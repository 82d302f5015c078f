import { several } from '@predictions/core/test/support/worries';
import { fireEventAsync, render, screen } from '@testing-library/react-native';

import { BarChart } from '../../src/ui/bar-chart';
import { LineChart } from '../../src/ui/line-chart';
import { Text } from '../../src/ui/text';

// The chart library starts timers that it never clears.
beforeEach(() => jest.useFakeTimers());

async function labelsDrawnBy(chart) {
  render(chart);
  await fireEventAsync(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 250 } },
  });

  return screen
    .getAllByText(/^#/, { includeHiddenElements: true })
    .map((text) => text.props.children);
}

test.each([
  [1, ['#0']],
  [4, ['#0', '#1', '#2', '#3']],
  [61, ['#0', '#30', '#60']],
])('a line of %i points is labelled %j', async (count, labels) => {
  const points = several(count, (index) => ({ label: `#${index}`, value: index }));

  expect(await labelsDrawnBy(<LineChart label="Accuracy" points={points} max={100} />)).toEqual(
    labels,
  );
});

test('a bar of no height keeps its mark', async () => {
  const bars = [0, 3].map((value) => ({
    value,
    standsOut: false,
    mark: <Text>{`#${value}`}</Text>,
  }));

  expect(await labelsDrawnBy(<BarChart label="Days" bars={bars} max={3} />)).toEqual(['#0', '#3']);
});
