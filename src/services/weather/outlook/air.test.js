import assert from 'node:assert/strict';
import { test } from 'node:test';
import { airHoursOf, constructedOutlook } from '../../../../e2e/support/forecasts.js';
import { homeOf, METRIC, ownText } from '../../../../e2e/support/home.js';
import { RIDE } from '../../../../e2e/support/plans.js';
import { describeShape } from '../measures.js';
import { judge } from '../plans/judge.js';
import { reasonOf } from '../plans/words.js';
import { readerOf } from '../reader.js';
import { offerOf } from '../statements/offer.js';
import { hoursOf } from './hours.js';

const now = '2027-01-05T08:00Z';
const monitor = (aqi) => ({ aqi, source: 'regional', agency: 'CDPHE' });
const outlookWith = (columns, air, readAt) =>
  constructedOutlook({ now, air, airHours: airHoursOf(columns) }, readAt);
const reader = (outlook) => readerOf({ outlook, preferences: METRIC });

function rideOn(outlook, day) {
  const { verdict } = judge(outlook, { ...RIDE, date: `2027-01-0${day}` });
  return `${verdict.level}: ${reasonOf(verdict, reader(outlook)).split('.')[0]}`;
}

test('bad air that the model foresees is told ahead, and spoils only the plans that meet it', () => {
  const outlook = outlookWith({ aqi: (hour) => (hour >= 16 && hour < 19 ? 165 : 40) });
  assert.equal(outlook.air.aqi, 40);
  assert.match(homeOf(outlook).briefing, /^The air turns unhealthy by 16:00\./);
  assert.deepEqual(
    [5, 6].map((day) => rideOn(outlook, day)),
    ['poor: The air is unhealthy, US AQI 165', 'good: Dry'],
  );
});

test('a model that sees the bad air can clear it', () => {
  const outlook = outlookWith({ aqi: (hour) => (hour < 10 ? 150 : 30) }, monitor(170));
  assert.deepEqual(
    hoursOf(outlook, 4).map(({ aqi }) => aqi),
    [170, 170, 170, 30],
  );
  assert.equal(rideOn(outlook, 5), 'good: Dry');
});

test('a model that misses what a monitor measures cannot clear it, also once the reading is old', () => {
  const columns = { aqi: (hour) => (hour === 41 ? 260 : 30) };
  const outlook = outlookWith(columns, monitor(170));
  assert.deepEqual(
    hoursOf(outlook, 4).map(({ aqi }) => aqi),
    [170, 170, 170, null],
  );
  assert.deepEqual(
    [5, 6, 7].map((day) => rideOn(outlook, day)),
    [
      'poor: The air is unhealthy, US AQI 170',
      'poor: The air is very unhealthy, US AQI 260',
      'poor: The air may still be unhealthy, US AQI 170',
    ],
  );
  const later = outlookWith(columns, monitor(170), '2027-01-05T13:00Z');
  assert.equal(later.air, null);
  assert.match(homeOf(later).briefing, /^The air was unhealthy when last measured/);
});

test('a model that is much worse than the monitor makes bad air only possible', () => {
  const outlook = outlookWith({ aqi: () => 160 }, monitor(30));
  assert.equal(outlook.air.aqi, 30);
  assert.match(homeOf(outlook).briefing, /^The air could turn unhealthy by 09:00\./);
});

test('bad air goes on as possible where the model ends', () => {
  const outlook = outlookWith({ aqi: (hour) => (hour > 90 ? 120 : 20) });
  assert.equal(rideOn(outlook, 9), 'mixed: The air may still be unhealthy for sensitive groups, US AQI 120');
});

test('in Europe the tile, the chart, the texts and a plan all go by the European index', () => {
  const outlook = outlookWith({ scale: 'european', aqi: () => 85 }, { aqi: 140, source: 'global' });
  assert.equal(outlook.air.aqi, 85);
  assert.equal(
    describeShape('air', hoursOf(outlook, 24), reader(outlook)),
    'Very poor throughout, at most European AQI 85.',
  );
  assert.match(homeOf(outlook).briefing, /^The air is very poor for everyone/);
  assert.match(ownText(offerOf('weekly', outlook)), /very poor at its worst/);
  assert.equal(rideOn(outlook, 5), 'poor: The air is very poor, European AQI 85');
});

test('pollen and pressure are offered for those who mind them, and said to nobody else', () => {
  const outlook = constructedOutlook({
    now,
    hourly: ({ hour, day }) => ({ pressure_msl: Math.max(1000, 1020 - 24 * day - hour) }),
    airHours: airHoursOf({ grass: (hour) => (hour === 15 ? 60 : 5), birch: () => 60 }),
  });
  const { offers, briefing } = homeOf(outlook);
  const facts = (id) => offers.briefing.statements.find((each) => each.id === id).facts;
  assert.deepEqual(facts('highPollen'), {
    kind: 'grass',
    level: 'high',
    peak: Date.parse('2027-01-05T15:00Z'),
  });
  assert.deepEqual(facts('pressureFalls'), { change: -12, by: Date.parse('2027-01-05T20:00Z') });
  assert.doesNotMatch(briefing, /pollen|pressure/i);
});
