import { DAY, EXERCISES, stepsToPlay } from '@predictions/core';
import { aStart } from '@predictions/core/test/support/exercises';
import { anExport } from '@predictions/core/test/support/exports';
import { aDueWorry, aWorry, NOW, several } from '@predictions/core/test/support/worries';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { playSteps } from '../../support/app/exercises';
import { choose, tap, type } from '../../support/app/gestures';
import { MARKED_WORDS } from './canary';

const dueWorry = aDueWorry();

export async function markEveryEmptyField() {
  for (const field of await screen.findAllByDisplayValue('')) {
    await fireEventAsync.changeText(field, MARKED_WORDS);
  }
}

/** Each way that words get into the journal: how to open the app for it, and how to fill it in. */
export const JOURNAL_FORMS = [
  {
    name: 'a new worry',
    opening: { at: '/worries/new' },
    async fillIn() {
      await tap(/worst, best and most likely/);
      await markEveryEmptyField();
      await choose('Work');
      await tap('Save');
    },
  },
  {
    name: 'an outcome',
    opening: { at: `/worries/${dueWorry.id}`, worries: [dueWorry] },
    async fillIn() {
      await markEveryEmptyField();
      await tap('Happened');
      await markEveryEmptyField();
      await tap('Done');
    },
  },
  {
    name: 'an exercise',
    opening: { at: '/exercises/decatastrophizing' },
    async fillIn(app) {
      const steps = stepsToPlay(EXERCISES.decatastrophizing, {}, false);
      await tap('Begin');
      await playSteps(app, steps, Object.fromEntries(steps.map(({ key }) => [key, MARKED_WORDS])));
    },
  },
  {
    name: 'a willingness note',
    opening: { at: '/willingness' },
    async fillIn() {
      await markEveryEmptyField();
      await tap('Save');
    },
  },
  {
    name: 'a program day that the model words around a keyword',
    opening: {
      at: '/program/4',
      worries: several(3, () => aWorry({ text: MARKED_WORDS })),
      records: { programDay: [aStart(NOW - 3 * DAY)] },
    },
    async fillIn() {
      await tap("Read the companion's wording");
      await markEveryEmptyField();
      await tap('Finish day 4');
    },
  },
  {
    name: 'the safety plan',
    opening: { at: '/safety-plan' },
    async fillIn() {
      await tap('Add a person');
      await type('Phone number', '202 555 0123');
      await markEveryEmptyField();
      await tap('Save');
    },
  },
  {
    name: 'an import',
    opening: { at: '/settings/import' },
    async fillIn({ files }) {
      files.choose(anExport({ worries: [aWorry({ text: MARKED_WORDS })] }));
      await tap('Choose a file');
      await tap('Done');
    },
  },
];
