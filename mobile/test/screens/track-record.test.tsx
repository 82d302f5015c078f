import { aResolvedWorry, aWorry, several } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { openApp } from '../../../test/support/app/open-app';

function openAFourthWorry({ text = 'My boss', category = 'work', preferences } = {}) {
  const worry = aWorry({ text, category });
  const past = several(3, () => aResolvedWorry({ text, category }));

  return openApp({ worries: [...past, worry], preferences, at: `/worries/${worry.id}/saved` });
}

test('a saved worry shows how others like it turned out', async () => {
  await openAFourthWorry();

  expect(
    screen.getByText(
      "You've had 3 worries about “boss”. You expected about 2 to happen. None did.",
    ),
  ).toBeOnTheScreen();
});

test('a track record about health says to get a symptom checked', async () => {
  await openAFourthWorry({ text: 'A headache', category: 'health' });

  expect(screen.getByText(/^Past results say nothing about a symptom/)).toBeOnTheScreen();
});

test('hiding scores hides the track record', async () => {
  await openAFourthWorry({ preferences: { scoresHidden: true } });

  expect(screen.queryByText('Worries like this one')).toBeNull();
});
