import { HOUR, MINUTE } from '@predictions/core';
import { NOW } from '@predictions/core/test/support/worries';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScreenStackHeaderConfig } from 'react-native-screens';

import { choose, goBack, happen, slide, tap, type } from '../../../test/support/app/gestures';
import { logWorry, writeWorry } from '../../../test/support/app/journeys';
import { openApp } from '../../../test/support/app/open-app';
import { pickDeadline } from '../../../test/support/app/pick-deadline';

const TEXT_FIELD = 'What are you afraid will happen?';
const SLIDER = 'How likely does it feel?';

async function startAWorry(text = 'I will fail the exam') {
  const app = await openApp();
  await tap('+ Worry');
  await writeWorry(text);

  return app;
}

test('the form says that saving locks the prediction', async () => {
  await startAWorry();

  expect(screen.getByText('Saving locks this prediction.')).toBeOnTheScreen();
});

test('the probability moves from 50 in steps of five, with words beside it', async () => {
  await startAWorry();

  await slide(SLIDER, 4);

  expect(screen.getByRole('adjustable', { name: SLIDER })).toHaveAccessibilityValue({
    text: '70%, 7 times in 10',
  });
});

test('a double tap on Save makes one worry', async () => {
  const { account } = await startAWorry();
  const save = screen.getByRole('button', { name: 'Save' });

  await happen(() => {
    fireEvent.press(save);
    fireEvent.press(save);
  });

  expect(account.journal.worries()).toHaveLength(1);
});

test('a draft survives Back', async () => {
  await startAWorry('Half a thought');

  await goBack();
  await tap('+ Worry');

  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('Half a thought');
});

test('a draft survives a killed app', async () => {
  const app = await startAWorry('Half a thought');

  await app.restart();
  await tap('+ Worry');

  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('Half a thought');
});

test('the form is empty again after a save', async () => {
  await openApp();
  await logWorry('I will fail the exam');

  await tap('+ Worry');

  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('');
});

test('"In an hour" counts from the tap on Save', async () => {
  const { account, clock } = await startAWorry();
  await choose('In an hour');
  await happen(() => clock.advance({ minutes: 20 }));

  await tap('Save');

  expect(account.journal.worries()).toMatchObject([{ deadline: NOW + 20 * MINUTE + HOUR }]);
});

test("a time from the system's picker becomes the deadline", async () => {
  const { account } = await startAWorry();
  const deadline = Date.parse('2027-05-04T09:30Z');

  await pickDeadline(deadline);
  await tap('Save');

  expect(account.journal.worries()).toMatchObject([{ deadline }]);
});

test('scenarios are saved with the worry', async () => {
  const { account } = await startAWorry();
  await tap('Think it through');
  await type('Most likely', 'I scrape a pass');

  await tap('Save');

  expect(account.journal.worries()).toMatchObject([{ words: { likely: 'I scrape a pass' } }]);
});

test('text that is too short is refused with the reason', async () => {
  const { account } = await startAWorry('No');

  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Write at least 3 characters.');
  expect(account.journal.worries()).toEqual([]);
});

test('an error goes away once the field is mended', async () => {
  await startAWorry('No');
  await tap('Save');

  await type(TEXT_FIELD, 'No reply will come');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a save that fails on a full disk keeps the text in the form', async () => {
  const { storage } = await startAWorry();
  storage.setFull(true);
  await type(TEXT_FIELD, 'Typed with no room left');

  await tap('Save');

  expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('Typed with no room left');
});

test('typing does not redraw the header', async () => {
  await startAWorry();
  const header = screen
    .UNSAFE_getAllByType(ScreenStackHeaderConfig)
    .find(({ props }) => props.title === 'New worry');
  const before = header.props;

  await type(TEXT_FIELD, 'I will be late');

  expect(header.props === before).toBe(true);
});
