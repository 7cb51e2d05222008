import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { querySchema } from '../../contract/questions.js';
import { zoneOfOffset } from '../time.js';
import { timeChoices } from './choices.js';
import { readQuestion } from './read.js';
import { spansOf } from './spans.js';

const TUESDAY = '2027-01-12T15:00Z';
const clockAt = (now) => ({ now: Date.parse(now), zone: zoneOfOffset(0), hour12: false });
const short = (time) => new Date(time).toISOString().slice(5, 16).replace('T', ' ').replace(/^01-/, '');

/** From the start of the first part to the end of the last, as "12 17:00 to 12 18:00". */
function hoursOf(text, now = TUESDAY, asker = {}) {
  const { query, leftOver } = readQuestion(text, asker);
  assert.deepEqual([leftOver, query.places], [[], []], text);
  const parts = spansOf(query, clockAt(now));
  return parts.length ? `${short(parts[0].start)} to ${short(parts.at(-1).end)}` : 'none';
}

test('words about time become the hours that people mean', () => {
  const THURSDAY = '14 00:00 to 15 00:00';
  for (const [text, expected, now] of [
    ['rain?', '12 00:00 to 13 00:00'],
    ['rain?', '12 18:00 to 14 00:00', '2027-01-12T18:30Z'],
    ['rain tonight', '12 18:00 to 13 08:00'],
    ['rain tonight', '12 18:00 to 13 08:00', '2027-01-12T23:00Z'],
    ['rain tonight', '12 18:00 to 13 08:00', '2027-01-13T01:00Z'],
    ['rain tonight at 2', '13 02:00 to 13 03:00'],
    ['rain in the morning', '13 06:00 to 13 12:00'],
    ['rain this arvo', '12 12:00 to 12 18:00'],
    ['rain tomorrow evening', '13 18:00 to 14 00:00'],
    ['rain at 5', '12 17:00 to 12 18:00'],
    ['rain at 9', '12 21:00 to 12 22:00'],
    ['rain at 9', '12 09:00 to 12 10:00', '2027-01-12T07:00Z'],
    ['rain at 7', '13 07:00 to 13 08:00', '2027-01-12T22:00Z'],
    ['rain at half 5?', '12 17:30 to 12 18:30'],
    ['rain tomorrow at 7', '13 07:00 to 13 08:00'],
    ['rain tomorrow at 3', '13 15:00 to 13 16:00'],
    ['Rain tmrw 7.15PM', '13 19:15 to 13 20:15'],
    ['rain at seven thirty pm', '12 19:30 to 12 20:30'],
    ['rain at midnight', '13 00:00 to 13 01:00'],
    ['rain in 2 hrs', '12 17:00 to 12 18:00'],
    ['rain in the next three hours', '12 15:00 to 12 18:00'],
    ['rain this weekend', '16 00:00 to 18 00:00'],
    ['rain this weekend', '17 00:00 to 18 00:00', '2027-01-17T11:00Z'],
    ['tempertaure tomorow', '13 00:00 to 14 00:00'],
    ['rain friday', '15 00:00 to 16 00:00'],
    ['rain next friday', '22 00:00 to 23 00:00'],
    ['rain next week', '18 00:00 to 25 00:00'],
    ['rain fri evening to sunday', '15 18:00 to 18 00:00'],
    ['rain on sun', '17 00:00 to 18 00:00'],
    ...[
      'on the 14th',
      'jan 14',
      '14 Jan',
      '14/1',
      '1/14',
      'day after tomorrow',
      'January the fourteenth',
    ].map((day) => [`rain ${day}`, THURSDAY]),
    ['will the sun come out', '12 00:00 to 13 00:00'],
    ['may it rain', '12 00:00 to 13 00:00'],
    ['wind sat 11-4', '16 11:00 to 16 16:00'],
    ['wind sat 2 to 4pm', '16 14:00 to 16 16:00'],
    ['is it raining', '12 15:00 to 12 16:00'],
    ['how much did we get overnight', '11 18:00 to 12 08:00'],
    ['rain feb 30', 'none'],
    ['rain in may', 'none'],
  ])
    assert.equal(hoursOf(text, now), expected, `${text} at ${now}`);
  const months = 'January feb March apr May June july Aug sept October Nov. dec'.split(' ');
  for (const [index, month] of months.entries())
    assert.equal(readQuestion(`rain on ${month} 20th`).query.whens[0].month, index + 1, month);
  assert.equal(hoursOf('rain 2/3', TUESDAY, { isMonthFirst: true }), '02-03 00:00 to 02-04 00:00');
  assert.equal(hoursOf('rain 2/3', TUESDAY, { isMonthFirst: false }), '03-02 00:00 to 03-03 00:00');
});

test('the other meaning of a time is the first that is offered', () => {
  const firstFor = (text) => timeChoices(readQuestion(text).query, clockAt(TUESDAY))[0].name;
  assert.deepEqual(['rain next friday', 'rain tomorrow at 7'].map(firstFor), ['Friday', 'Tomorrow at 19:00']);
});

test("the asker's own places and plans come before any town, and a name may hold any word", () => {
  const plans = [
    { id: 'in', name: '', activity: 'ride', from: '08:00', back: null },
    { id: 'out', name: '', activity: 'ride', from: '17:00', back: null },
    { id: 'club', name: 'Club race', activity: 'sail', from: '10:00', back: null },
  ];
  const read = (text) =>
    readQuestion(text, { placeNames: ['Work', 'Zürich', "Mom's", 'Sun Valley'], plans }).query;
  assert.deepEqual(
    [
      'rain at work',
      'snow in ZURICH',
      'cold at moms?',
      'snow sun valley sat',
      'rain in Hot Springs, Arkansas on Friday',
      'duluth or here saturday',
    ].map((text) => read(text).places),
    [['Work'], ['Zürich'], ["Mom's"], ['Sun Valley'], ['Hot Springs Arkansas'], ['duluth', 'here']],
  );
  assert.deepEqual(
    ['rain on my ride', 'rain on my ride home', 'will it rain on my way home', 'wind for the club race'].map(
      (text) => read(text).planId,
    ),
    ['in', 'out', 'out', 'club'],
  );
  assert.deepEqual(readQuestion('will it rain on my way home').leftOver, ['my way home']);
});

test('a follow-up changes one part of the question before it', () => {
  let last;
  const readings = [
    'will it rain tomorrow at 7',
    'what about Leeds',
    'and at 9?',
    'and saturday?',
    'and wind in knots?',
    'how sure is that',
    'any frost tonight',
  ].map((text) => {
    last = readQuestion(text, { last }).query;
    return [last.topic, last.places.join(), spansOf(last, clockAt(TUESDAY))[0].name].join('|');
  });
  assert.deepEqual(readings, [
    'rain||tomorrow at 07:00',
    'rain|Leeds|tomorrow at 07:00',
    'rain|Leeds|tomorrow at 09:00',
    'rain|Leeds|on Saturday',
    'wind|Leeds|on Saturday',
    'sure|Leeds|on Saturday',
    'frost||tonight',
  ]);
  assert.equal(readQuestion('thanks, play some jazz', { last }).query.topic, 'other');
});

test('words that could change the meaning make it unsure, and other matters are declined', () => {
  for (const text of [
    'will it rain for my graduation',
    'rain after the concert',
    'is rain above 50% today',
    'rain today tomorrow at 5 at 7',
  ])
    assert.notDeepEqual(readQuestion(text).leftOver, [], text);
  const topics = [
    'whats it normally like in august',
    'how big are the waves',
    'sea temperature tomorrow',
    'will snow mean schools closed',
    'set a timer for rain sounds',
    'cold brew recipe please',
    '???',
  ];
  assert.deepEqual(
    topics.map((text) => readQuestion(text).query.topic),
    ['climate', 'sea', 'sea', 'roads', 'other', 'other', 'other'],
  );
});

test('any text at all is read without a crash, into hours that can be worked out', () => {
  const words =
    'rain at 5 : / - 14th 0 24 99 jan next sun to or and in for half ( * \\ $ constructor __proto__ 雨 é I hours tomorrow twenty Paris above °'.split(
      ' ',
    );
  const texts = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc.array(fc.constantFrom(...words), { maxLength: 12 }).map((some) => some.join(' ')),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const { query } = readQuestion(text, { placeNames: ['(', 'A+b'] });
      assert.ok(querySchema.shape.topic.options.includes(query.topic));
      for (const { start, end } of spansOf(query, clockAt(TUESDAY))) assert.ok(end > start);
    }),
    { numRuns: 4000, seed: 1 },
  );
});
