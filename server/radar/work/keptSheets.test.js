import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SHEET } from '../geometry.js';
import { WET } from '../levels.js';
import { nowcastOfKept } from './keptSheets.js';
import { nowcastRegion } from './regions.js';
import { packBytes } from './sheets.js';

const AGES = [2, 1, 0];
const sheetAt = (age) =>
  packBytes(new Uint8Array(SHEET * SHEET).fill(WET + 9, (400 - age) * SHEET, (450 - age) * SHEET));

test('a sheet need be sent only once, and one that is missing is never read as dry', () => {
  const frames = AGES.map((age) => ({ keys: [`sheet ${age}`, null, null, null], age }));
  const run = (ages) =>
    nowcastOfKept({ frames, cover: null, sent: new Map(ages.map((age) => [`sheet ${age}`, sheetAt(age)])) });
  assert.equal(run([2, 1]), null);
  assert.deepEqual(
    run([0]),
    nowcastRegion({
      frames: AGES.map((age) => ({ sheets: [sheetAt(age), null, null, null], age })),
      cover: null,
    }),
  );
});
