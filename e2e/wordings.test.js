// After a change to the catalogue, run this with UPDATE_WORDINGS=1, and read the difference before you commit it.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { examples } from './wordings/examples.js';

const REVIEWED = new URL('./wordings/reviewed.txt', import.meta.url);

test('every wording and every piece of advice reads as it was reviewed', () => {
  const all = examples();
  assert.deepEqual(
    all.filter(({ lines }) => !lines).map(({ title }) => title),
    [],
    'these have no example',
  );
  const text = all.map(({ title, lines }) => `${[title, ...lines].join('\n  ')}\n`).join('');
  if (process.env.UPDATE_WORDINGS) writeFileSync(REVIEWED, text);
  assert.deepEqual(text.split('\n'), readFileSync(REVIEWED, 'utf8').split('\n'));
});
