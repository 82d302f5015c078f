import { expect, test } from 'vitest';

import { reportAsHtml } from '../../src';
import { aResolvedWorry, aWorry } from '../support/worries';
import { aReport, aWorryFilledWith } from './support';

const pageFor = (worries, options) => reportAsHtml(aReport(worries, options));

test('without the words, nothing written is on the page', () => {
  expect(pageFor([aWorryFilledWith('zebra')], { includesWords: false })).not.toContain('zebra');
});

test('markup in anything written stays text', () => {
  const page = pageFor([aWorryFilledWith('<img src=x> & "so"')]);

  expect(page.match(/&lt;img src=x&gt; &amp; &quot;so&quot;/g)).toHaveLength(6);
});

test.each([
  ['its dates', '09 Feb 2027 to 10 Mar 2027'],
  ['the headline', 'You expected about 2 of these 2 to happen. None did.'],
  ['the gap', '<b>+80</b>'],
  ['the chart of categories', '80% predicted</text>'],
  ['the chart of months', 'Feb 2027</text>'],
])('the page shows %s', (_part, text) => {
  const worries = [aResolvedWorry(), aResolvedWorry({ resolvedAt: Date.parse('2027-02-20') })];

  expect(pageFor(worries)).toContain(text);
});

test('a page of open worries says why it has no figures', () => {
  expect(pageFor([aWorry()])).toContain('Nothing was resolved in these dates.');
});
