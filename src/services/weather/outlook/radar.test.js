import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eachForecast } from '../../../../e2e/support/eachForecast.js';
import { constructedSnapshot, during, wet } from '../../../../e2e/support/forecasts.js';
import { homeOf } from '../../../../e2e/support/home.js';
import { FRAME, seriesOf } from '../../../../e2e/support/radar.js';
import { isWet } from '../conditions.js';
import { rainLine } from '../rainLine.js';
import { HOUR, MINUTE } from '../time.js';
import { rainBars } from './nextTwoHours.js';
import { presentRow } from '../compare.js';
import { outlookOf } from './outlook.js';

function read(series, { minutes = 0, source = 'sample', ...forecast } = {}) {
  const outlook = outlookOf({ ...constructedSnapshot(forecast), source }, FRAME + minutes * MINUTE, series);
  return { ...homeOf(outlook), outlook, radarTime: rainLine(outlook, false).radarTime };
}
const WET_FROM_30 = { slots: (minutes) => (minutes >= 45 && minutes <= 90 ? 2 : 0) };

test('radar sets the start and the end to the minute, whatever the slots say, and names its frame', () => {
  for (const forecast of [{}, { slots: (minutes) => (minutes === 15 ? 1 : 0) }, { slots: () => null }]) {
    const { rain, radarTime, hours } = read(seriesOf(23, 41), forecast);
    assert.deepEqual(
      [rain, radarTime, hours[1].start],
      ['Rain starts in 23 min · Ends about 14:41', FRAME, FRAME + 23 * MINUTE],
    );
  }
  assert.equal(read(seriesOf(23, 41), { minutes: 9 }).rain, 'Rain starts in 14 min · Ends about 14:41');
});

test('rain on radar now is in the headline, the bars and the briefing', () => {
  const { rain, present, outlook, offered } = read(seriesOf(0, 32, { dbz: 40 }), { minutes: 2 });
  assert.deepEqual([rain, present.condition], ['Rain for the next 30 min · Ends about 14:32', 'heavyRain']);
  assert.deepEqual(
    rainBars(outlook, 24)
      .slice(0, 8)
      .map(({ rate }) => Math.round(rate)),
    [12, 12, 12, 12, 12, 12, 0, 0],
  );
  assert.ok(offered.includes('rainNow') && !offered.includes('dryDay'));
});

test("rain that outlasts radar's hour ends where the slots say, or has no end", () => {
  assert.equal(read(seriesOf(23, 61), WET_FROM_30).rain, 'Rain starts in 23 min · Ends about 15:30');
  assert.equal(read(seriesOf(23, 61)).rain, 'Rain starts in 23 min');
  assert.equal(read(seriesOf(0, 61), { minutes: 5 }).rain, 'Rain for at least the next 55 min');
});

test('dry radar makes the wet slots of the hour possible, and never "No rain"', () => {
  const dry = seriesOf(0, 0);
  assert.match(read(dry, WET_FROM_30).rain, /^Rain possible from about 14:31 /);
  // The frame's own hour ends at 15:00, but the slots are wet within an hour of now.
  assert.match(
    read(dry, { minutes: 18, slots: (minutes) => (minutes === 90 ? 2 : 0) }).rain,
    /^Rain possible from about 15:16 /,
  );
  const now = read(dry, { slots: () => 1, current: { weather_code: 63 } });
  assert.deepEqual(
    [now.rain.split(' · ')[0], isWet(now.present.condition), now.radarTime],
    ['Rain possible now', false, undefined],
  );
  assert.equal(
    read(dry, { slots: (minutes) => (minutes === 105 ? 2 : 0) }).rain,
    'Rain starts in 91 min · Ends about 15:45',
  );
  assert.equal(read(dry).rain, 'No rain in the next 2 hours');
});

test('a hazard that radar does not see yet is kept as possible', () => {
  const { risk, offered } = read(seriesOf(0, 0), {
    slots: (minutes) => (minutes === 45 ? 3 : 0),
    hourly: during(14, 15, wet(3, 95)),
  });
  assert.ok(risk.thunder.isPossible && offered.includes('thunderPossible'));
});

test('rain that radar last saw goes on as possible for an hour, and nobody is sent out into it', () => {
  const late = (minutes) => read(seriesOf(0, 61), { minutes });
  assert.equal(late(21).rain, 'Rain possible now · Radar last saw rain, and is late');
  assert.equal(late(79).rainState, 'possible');
  assert.equal(late(81).rain, 'No rain in the next 2 hours');
  for (const { offers } of [late(5), late(21)])
    assert.deepEqual(
      offers.briefing.statements.filter(({ id }) => /^(dry|sunny)/.test(id)),
      [],
    );
});

test('a frame over 20 minutes old, or sample radar on another forecast, leaves the slots alone', () => {
  for (const options of [{ minutes: 35 }, { minutes: -5 }, { source: 'replay' }, { source: 'live' }]) {
    const { rain, outlook } = read(seriesOf(23, 41), { ...WET_FROM_30, ...options });
    assert.deepEqual([rain, outlook.radar], [read(null, { ...WET_FROM_30, ...options }).rain, null]);
  }
  assert.equal(read(seriesOf(23, 41), { minutes: 20 }).radarTime, FRAME);
  assert.equal(read(seriesOf(23, 41, { source: 'replay' }), { source: 'replay' }).radarTime, FRAME);
});

test('snow on radar is snow, unless the forecast says otherwise or it is too warm', () => {
  const snow = seriesOf(23, 41, { isSnow: true });
  assert.match(read(snow, { hourly: () => ({ temperature_2m: 1 }) }).rain, /^Snow starts in 23 min/);
  assert.match(
    read(snow, { hourly: () => ({ temperature_2m: 1, ...wet(1, 66) }) }).rain,
    /^Freezing rain starts/,
  );
  assert.match(read(snow).rain, /^Rain starts/);
});

test('with any radar on any forecast, the timeline is whole and the parts of Home agree', async () => {
  await eachForecast(600, ({ snapshot, now, random }) => {
    const [age, from, length] = [20, 70, 50].map((most) => Math.floor(random() * most));
    const series = seriesOf(from - 15, from - 15 + (random() < 0.3 ? 0 : length), {
      time: now - age * MINUTE,
      dbz: 17 + (from % 30),
    });
    const outlook = outlookOf(snapshot, now, series);
    const { present, rain, hours, briefing, offered } = homeOf(outlook);
    assert.ok(
      outlook.steps.every(
        (step, index) => step.start < step.end && (!index || step.start === outlook.steps[index - 1].end),
      ),
    );
    assert.doesNotMatch(rain + briefing, /undefined|NaN|null/);
    assert.equal(presentRow({ snapshot, series }, now, { units: 'metric' }).condition, present.condition);

    const onset = series.dbz.slice(age, 60).findIndex(Boolean);
    if (onset < 0) {
      const { steps } = outlookOf(snapshot, now);
      const isTimed = ({ start, end, fall, source }) =>
        fall && source === 'slot' && end > now && start < now + HOUR;
      if (steps.some(isTimed)) assert.match(rain, /possible/);
      return;
    }
    assert.deepEqual(
      [isWet(present.condition), Boolean(rainBars(outlook, 24)[0].fall)],
      [onset === 0, onset === 0],
    );
    assert.equal(isWet(hours[0].condition), onset === 0);
    assert.match(rain, onset ? new RegExp(` starts in ${onset} min`) : / for (at least )?the next/);
    assert.ok(!offered.includes('dryDay') || now % (24 * HOUR) > 20 * HOUR);
  });
});
