// A module hook that puts a known fault into the product as it loads, to show that a story finds it.
import assert from 'node:assert/strict';

/** Each has its file, the right code and the wrong. */
export const FAULTS = {
  'a waiting warning keeps its first end, and does not return with the phone': [
    'notices/follow.js',
    'spell, start, outcome: null }',
    "spell, start, outcome: null, ...(last.source === 'warning' && { end: last.end, outcome: last.outcome }) }",
  ],
  'a short warning silences a long gale': [
    'notices/decide.js',
    'MOST_UNCOVERED = HOUR',
    'MOST_UNCOVERED = DAY',
  ],
  'a hazard that gets worse is not told again': [
    'notices/kinds.js',
    "source === 'briefing' || facts.type === 'hail'",
    "source === 'briefing' || source === 'hazard'",
  ],
};

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  const [file, right, wrong] = FAULTS[process.env.FAULT];
  if (!url.endsWith(`/weather/${file}`)) return loaded;
  assert.ok(String(loaded.source).includes(right), `${file} no longer has the code that this fault replaces`);
  return { ...loaded, source: String(loaded.source).replace(right, wrong) };
}
