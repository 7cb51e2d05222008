import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  constructedSnapshot,
  during,
  eachDay,
  layers,
  stamps,
  wet,
} from '../../../../e2e/support/forecasts.js';
import { IMPERIAL } from '../../../../e2e/support/home.js';
import { RIDE, warningOf } from '../../../../e2e/support/plans.js';
import { seriesOf } from '../../../../e2e/support/radar.js';
import { entriesFor, entryAt } from '../../../../e2e/support/widgets.js';
import { HOUR } from '../time.js';
import { NOTICES, timelineOf } from './timeline.js';

const at = (clock, day = 5) => Date.parse(`2027-01-0${day}T${clock}Z`);
const entriesOf = (weather, rest) => entriesFor({ snapshot: constructedSnapshot(weather), ...rest });
const said = ({ weather: { story } }) =>
  [story?.title, story?.detail].filter(Boolean).join(' / ').replaceAll('\u00a0', ' ');
const storyFor = (weather, rest) => said(entriesOf(weather, rest)[0]);

const SHOWER = {
  hourly: during(15, 16, wet(1.6)),
  slots: (minutes) => (minutes > 60 && minutes <= 120 ? 0.4 : 0),
};

test('rain is told by the clock, and the story changes as it starts and ends', () => {
  const entries = entriesOf(SHOWER);
  assert.equal(said(entries[0]), 'Rain from 15:04 to 16:00 / Then dry');
  assert.equal(entries[0].weather.story.brief, 'Rain from 15:04');
  assert.match(said(entryAt(entries, at('15:03'))), /^Rain from 15:04/);
  assert.match(said(entryAt(entries, at('15:04'))), /^Rain until about 16:00/);
  assert.equal(entryAt(entries, at('15:04')).weather.figures.sky, 'Rain');
  assert.equal(said(entryAt(entries, at('16:00'))), 'Dry until at least 04:00');
  for (let time = at('14:00'); time <= at('02:00', 6); time += HOUR)
    assert.equal(entryAt(entries, time).time, time);
  assert.match(storyFor(SHOWER, { preferences: IMPERIAL }), /^Rain from 3:04 PM to 4 PM/);
});

test('a warning comes first, counts the others, and goes the minute that it ends', () => {
  const warnings = [
    warningOf(at('13:00'), at('20:00'), { id: 'flood', name: 'Flood Watch', level: 'watch' }),
    warningOf(at('13:50'), at('14:37')),
  ];
  const entries = entriesOf(SHOWER, { warnings });
  assert.equal(said(entryAt(entries, at('14:36'))), 'Tornado Warning until 14:37 / 1 more warning');
  assert.equal(said(entryAt(entries, at('14:37'))), 'Flood Watch until 20:00');
  assert.match(said(entryAt(entries, at('20:00'))), /^Dry/);
});

test('radar times the rain only until it is stale', () => {
  const entries = entriesOf({}, { series: seriesOf(27, 41) });
  assert.match(said(entryAt(entries, at('14:20'))), /^Rain from 14:27 to 14:41/);
  assert.match(said(entryAt(entries, at('14:21'))), /^Rain possible/);
});

test('without rain it tells the change ahead, and a hazard goes before rain that comes later', () => {
  const gale = during(15, 17, { wind_gusts_10m: 100 });
  for (const [hourly, expected] of [
    [
      layers(gale, during(22, 24, wet(2))),
      'Damaging wind from 15:00 to 17:00, gusts to 100 km/h / Rain from 22:00',
    ],
    [during(19, 21, wet(4, 95)), 'Rain from 19:00 to 21:00 / With thunder'],
    [
      during(18, 20, { precipitation_probability: 45 }),
      'Showers possible from 18:00 to 20:00, 45% / Then dry',
    ],
    [eachDay((day) => (day > 0 ? [5, 9] : [8, 15])), '6° colder Wed / Dry until at least 02:00'],
    [stamps(18, 40, { weather_code: 3 }), 'Overcast from 18:00 / Dry until at least 02:00'],
    [() => ({ precipitation: null, weather_code: null }), ''],
  ])
    assert.equal(storyFor({ hourly, slotCount: 8 }), expected);
});

test('after 12 hours it says that it is out of date, and shows nothing but a warning that stands', () => {
  const entries = entriesOf(
    {},
    { warnings: [warningOf(at('13:00'), at('06:00', 6))], plans: [{ ...RIDE, date: '2027-01-06' }] },
  );
  assert.equal(entryAt(entries, at('01:59', 6)).weather.figures.age.text, 'Not live · 14:00 yesterday');
  const { weather, plan } = entryAt(entries, at('02:00', 6));
  assert.deepEqual(
    [weather.figures, weather.notice, weather.story.title],
    [undefined, NOTICES.outOfDate, 'Tornado Warning until 06:00'],
  );
  assert.deepEqual([plan.verdict, plan.notice], [undefined, NOTICES.outOfDate]);
  assert.equal(entryAt(entries, at('06:00', 6)).weather.story, null);
});

test('it is emptied when access runs out, and invites while there is no subscriber or no forecast', () => {
  const entries = entriesOf({}, { until: at('16:20'), plans: [RIDE] });
  assert.deepEqual(entries.at(-1), {
    time: at('16:20'),
    weather: { notice: NOTICES.outOfDate },
    plan: { notice: NOTICES.outOfDate },
  });
  assert.deepEqual(
    [...timelineOf(null, 1)],
    [{ time: 1, weather: { notice: NOTICES.invitation }, plan: { notice: NOTICES.invitation } }],
  );
  const { zone } = constructedSnapshot();
  assert.equal(entriesFor({ zone, now: at('14:00') })[0].weather.notice, NOTICES.invitation);
});

test('the next plan gives way to the one after it, and a paused one is never shown', () => {
  const plans = [
    { ...RIDE, name: 'Ride home', from: '15:10', to: '15:50' },
    { ...RIDE, activity: 'run', date: '2027-01-06', from: '07:00', to: '08:00' },
    { ...RIDE, name: 'Paused', from: '14:30', isPaused: true },
  ];
  const entries = entriesOf(SHOWER, { plans });
  const told = (time) => {
    const { next, verdict } = entryAt(entries, time).plan;
    return [next.title, next.when, next.unnamed, verdict.name];
  };
  assert.deepEqual(told(at('15:49')), ['Ride home', 'Today 15:10–15:50', 'Ride 15:10', 'Poor']);
  assert.deepEqual(told(at('15:50')), ['Run', 'Wed 07:00–08:00', '', 'Good']);
  assert.deepEqual(told(at('00:00', 6)), ['Run', 'Today 07:00–08:00', 'Run 07:00', 'Good']);
  assert.equal(entriesOf({})[0].plan.notice, NOTICES.noPlan);
});

test('times of a place on another clock are marked', () => {
  const [{ weather, plan }] = entriesOf(
    { timezone: 'Asia/Kolkata' },
    { ownOffset: 0, plans: [{ ...RIDE, from: '21:00', to: '22:00' }] },
  );
  assert.equal(weather.figures.age.text, 'Not live · 19:30 local time');
  assert.equal(weather.figures.hours[0].name, '20:30');
  assert.equal(plan.next.when, 'Today 21:00–22:00 local time');
});
