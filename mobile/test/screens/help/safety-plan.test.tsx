import { aSavedSafetyPlan } from '@predictions/core/test/support/safety-plans';
import { screen } from '@testing-library/react-native';

import { tap, type } from '../../../../test/support/app/gestures';
import { openApp } from '../../../../test/support/app/open-app';
import { tapHelpInHeader } from './steps';

async function editAPlan() {
  const app = await openApp({
    records: { exerciseSession: [aSavedSafetyPlan({ whatHelps: 'A walk' })] },
  });
  await tapHelpInHeader();
  await tap('Edit safety plan');

  return app;
}

async function addPerson(name, phone) {
  await tap('Add a person');
  await type('Name', name);
  await type('Phone number', phone);
}

test('a plan written offline shows on the help page', async () => {
  await openApp({ at: '/help', online: false });
  await tap('Write a safety plan');
  await type('My warning signs', 'Not sleeping');

  await tap('Save');

  expect(await screen.findByText('Not sleeping')).toBeOnTheScreen();
});

test('an edit replaces the old words', async () => {
  await editAPlan();
  await type('What helps me', 'Music');

  await tap('Save');

  expect(await screen.findByText('Music')).toBeOnTheScreen();
  expect(screen.queryByText(/A walk/)).toBeNull();
});

test('a person in the plan can be called', async () => {
  const { links } = await editAPlan();
  await addPerson('Mum', '(202) 555-0123');
  await tap('Save');

  await tap('Call Mum');

  expect(links.opened).toEqual(['tel:2025550123']);
});

test('a number that cannot be dialled stops the save', async () => {
  const app = await editAPlan();
  await addPerson('Mum', 'at home');

  await tap('Save');

  expect(screen.getByText('Type one phone number, in digits.')).toBeOnTheScreen();
  expect(app.pathname()).toBe('/safety-plan');
});

test('an unsaved edit survives a restart', async () => {
  const app = await editAPlan();
  await type('What helps me', 'Music');

  await app.restart({ at: '/safety-plan' });

  expect(screen.getByLabelText('What helps me')).toHaveDisplayValue('Music');
});

test('a discarded edit is forgotten', async () => {
  await editAPlan();
  await type('What helps me', 'Music');

  await tap('Discard changes');
  await tap('Edit safety plan');

  expect(screen.getByLabelText('What helps me')).toHaveDisplayValue('A walk');
});

test('a save that fails keeps the form', async () => {
  const { storage } = await editAPlan();
  await type('What helps me', 'Music');
  storage.setFull(true);

  await tap('Save');

  expect(screen.getByLabelText('What helps me')).toHaveDisplayValue('Music');
});

test('emptying the plan deletes it', async () => {
  const { account } = await editAPlan();
  await type('What helps me', '');

  await tap('Save');

  expect(account.journal.state.getState().records.exerciseSession).toEqual([]);
});
