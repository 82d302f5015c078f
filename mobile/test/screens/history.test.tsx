import { aResolvedWorry, aWorry, several } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { tap, type } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';

const WORRIES = [
  aResolvedWorry({ text: 'Fear of the café', category: 'social' }),
  aResolvedWorry({ text: 'Fear of the bill', category: 'finances', outcome: 'happened' }),
  aWorry({ text: 'Fear of tomorrow' }),
];

function listed() {
  return screen.queryAllByText(/^Fear of/).map((text) => text.props.children);
}

test('only resolved worries are listed', async () => {
  await openApp({ worries: WORRIES, at: '/history' });

  expect(listed()).toEqual(['Fear of the café', 'Fear of the bill']);
});

test('search finds an accented word typed in plain capitals', async () => {
  await openApp({ worries: WORRIES, at: '/history' });

  await type('Search your worries', 'CAFE');

  expect(listed()).toEqual(['Fear of the café']);
});

test.each(['Finances', 'Happened'])('the filter "%s" narrows the list', async (filter) => {
  await openApp({ worries: WORRIES, at: '/history' });

  await tap(filter, 'checkbox');

  expect(listed()).toEqual(['Fear of the bill']);
});

test('a search that finds nothing offers the way back', async () => {
  await openApp({ worries: WORRIES, at: '/history' });
  await type('Search your worries', 'dragons');

  await tap('Show all');

  expect(listed()).toHaveLength(2);
});

test('a long history draws only the rows in view', async () => {
  const worries = several(150, (index) =>
    aResolvedWorry({ text: `Fear of ${index}`, outcome: 'partial' }),
  );

  await openApp({ worries, at: '/history' });

  expect(screen.getByText('150 worries')).toBeOnTheScreen();
  expect(listed().length).toBeLessThan(30);
});
