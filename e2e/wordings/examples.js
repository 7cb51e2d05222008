// Finds a forecast for every wording and every piece of advice, and writes each out beside its facts.
import { FORECASTS } from '../../bench/eval/forecasts.js';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { readerOf } from '../../src/services/weather/reader.js';
import { fill } from '../../src/services/weather/statements/fill.js';
import { KINDS } from '../../src/services/weather/statements/kinds.js';
import { offerOf } from '../../src/services/weather/statements/offer.js';
import { addDays, formatClock, localDate, weekday } from '../../src/services/weather/time.js';
import {
  airHoursOf,
  blendedOutlook,
  constructedOutlook,
  constructedSnapshot,
  during,
  layers,
  modelsBeside,
  stamps,
  temperatures,
  wet,
} from '../support/forecasts.js';
import { METRIC } from '../support/home.js';
import { RIDE, warningOf } from '../support/plans.js';

const at = (clock, day = 5) => `2027-01-0${day}T${clock}Z`;
const morning = (hourly, more) => constructedOutlook({ now: at('07:00'), hourly, ...more });
const warned = (fields) =>
  outlookOf(constructedSnapshot({ now: at('07:00') }), Date.parse(at('07:00')), null, [
    warningOf(at('07:00'), at('18:37'), fields),
  ]);
const unlikely = (mm, code, chance = 30) => ({ ...wet(mm, code), precipitation_probability: chance });
const sky = (weather_code) => ({ weather_code });
const unknown =
  (...names) =>
  () =>
    Object.fromEntries(names.map((name) => [name, null]));
/** The other models differ by so many degrees, which takes the local one's hazard away. */
const milderThan = (hourly, degrees) =>
  blendedOutlook({ now: at('07:00'), hourly }, modelsBeside(hourly, degrees));
const FREEZING = temperatures({ 0: -1 });
const thisQuarter = (mm) => (minutes) => (minutes === 0 ? mm : 0);

/** What the eval's forecasts lack. Each is read on Tuesday at 07:00 unless it says otherwise, with a ride at 17:00. */
const RARE = [
  milderThan(temperatures({ 7: 25, 21: 36.5, 24: 25 }), -8),
  milderThan(temperatures({ 7: 25, 17: 35.5, 20: 25 }), -11),
  milderThan(temperatures({ 7: -5, 17: -19.2, 19: -19.2, 23: -5 }), 11),
  milderThan(layers(temperatures({ 7: 6, 19: 3, 21: -1, 30: -1, 34: 6 }), during(17, 19, wet(1))), 6),
  warned({}),
  warned({ name: 'Wind Advisory', level: 'advisory', severity: 2 }),
  morning(during(6, 12, sky(3))),
  morning(during(12, 20, sky(3))),
  morning(during(15, 18, wet(1))),
  morning(during(6, 22, wet(0.3, 51))),
  morning(during(25, 27, wet(1))),
  morning(during(16, 18, unlikely(1))),
  morning(during(16, 18, unlikely(1, 61, 0))),
  morning(during(14, 18, unlikely(8, 65))),
  morning(layers(FREEZING, during(16, 18, wet(1, 73)))),
  morning(layers(FREEZING, during(16, 18, unlikely(1, 73)))),
  morning(layers(FREEZING, during(16, 18, unlikely(1, 73, 0)))),
  morning(layers(FREEZING, during(16, 18, wet(1, 61)))),
  morning(layers(FREEZING, during(16, 18, unlikely(0.1, 56)))),
  morning(layers(FREEZING, during(16, 18, wet(1, 66)))),
  morning(layers(temperatures({ 2: 3, 5: -2 }), during(0, 2, wet(2)))),
  morning(layers(FREEZING, during(0, 4, wet(4, 75)))),
  morning(during(0, 5, wet(7))),
  morning(layers(FREEZING, during(12, 20, wet(2.5, 75)))),
  morning(temperatures({ 7: -10, 20: -26 })),
  morning(temperatures({ 17: 11, 30: 1.5, 39: 11 })),
  morning(during(6, 11, wet(0.2, 51))),
  morning(() => wet(0.1, 51)),
  morning(during(16, 18, unlikely(0, 95))),
  morning(layers(during(10, 11, unlikely(0, 95)), during(17, 18, wet(3, 95)), during(26, 27, wet(3, 95)))),
  morning(layers(during(10, 11, wet(3, 95)), during(17, 18, wet(9, 96)))),
  morning(undefined, { slots: thisQuarter(2), current: sky(95) }),
  morning(stamps(16, 18, { cape: 2500, lifted_index: -4 })),
  morning(stamps(16, 19, sky(45))),
  morning(layers(() => ({ wind_gusts_10m: 38 }), during(15, 18, wet(2)))),
  morning(() => ({ wind_speed_80m: 60 })),
  morning(during(60, 64, { wind_gusts_10m: 100 })),
  morning(unknown('cape', 'lifted_index', 'weather_code', 'precipitation')),
  morning(undefined, { days: 3 }),
  morning(during(4 * 24, 5 * 24, unknown('precipitation')())),
  morning(during(5 * 24, 6 * 24, unknown('precipitation')())),
  morning(during(5 * 24 + 10, 5 * 24 + 14, unlikely(1))),
  morning(temperatures({ 0: 18, 5: 2, 23: 0 })),
  morning(undefined, { air: { aqi: 70 } }),
  morning(undefined, { air: { aqi: 170 } }),
  constructedOutlook({ now: at('02:00'), air: { aqi: 170 } }, at('07:00')),
  morning(undefined, { airHours: airHoursOf({ aqi: (hour) => (hour === 15 ? 160 : 40) }) }),
  morning(undefined, {
    air: { aqi: 20, source: 'regional' },
    airHours: airHoursOf({ aqi: (hour) => 60 + 3 * hour }),
  }),
  morning(undefined, { airHours: airHoursOf({ grass: (hour) => (hour === 15 ? 90 : 5) }) }),
  morning(undefined, { airHours: airHoursOf({ birch: (hour) => (hour === 15 ? 30 : 5) }) }),
  morning(() => ({ wind_speed_10m: 4 })),
  morning(() => ({ wind_speed_10m: 20, wind_direction_10m: 45 })),
  constructedOutlook({ now: at('13:00'), hourly: temperatures({ 15: 10, 30: 10, 39: 19 }) }),
  constructedOutlook({ now: at('20:00'), hourly: during(29, 32, wet(1)) }),
  constructedOutlook({ now: at('23:00'), hourly: temperatures({ 14: 6, 22: -2 }) }),
];

function* offersOf(outlook) {
  const today = localDate(outlook.now, outlook.zone);
  const plans = ['ride', 'garden', 'ski'].map((activity) => ({ ...RIDE, date: today, activity }));
  plans.push({ ...RIDE, date: today, activity: 'sail', directions: [225] });
  for (const plan of plans) yield offerOf('briefing', outlook, { plans: [plan] });
  for (const kind of ['storm', 'weekly', 'morning', 'evening']) yield offerOf(kind, outlook);
  for (const days of [0, 1, 2]) yield offerOf('day', outlook, { date: addDays(today, days) });
}

/** The parts of a fact that words are made from. */
const TOLD = new Set(
  `start end isOpen isBroken fall strength isFine isShowery turns time spells warning condition isDay isPossible low temp feels
  hasHail water gust chance isSnow isSure activity from to`.split(/\s+/),
);

function describe(value, zone) {
  if (Array.isArray(value)) return `[${value.map((each) => describe(each, zone)).join(', ')}]`;
  if (typeof value === 'number')
    return value > 1e12
      ? `${weekday(localDate(value, zone)).slice(0, 3)} ${formatClock(value, zone, false)}`
      : +value.toFixed(1);
  if (value === null || typeof value !== 'object') return value;
  const parts = Object.entries(value).filter(
    ([name, part]) => TOLD.has(name) && (part || name === 'temp' || (name === 'chance' && part === 0)),
  );
  return `{${parts.map(([name, part]) => (part === true ? name : `${name} ${describe(part, zone)}`)).join(', ')}}`;
}

const keyOf = (id, { says }, advice) => [id, says[0], advice].join('|');

/** Each statement and piece of advice of the catalogue, with its example if there is one. */
export function examples() {
  const found = new Map();
  for (const outlook of [...FORECASTS.map((each) => each.outlook), ...RARE]) {
    const reader = readerOf({ outlook, preferences: METRIC });
    for (const { id, statement, facts, advice } of [...offersOf(outlook)].flatMap(
      ({ statements }) => statements,
    )) {
      for (const name of [undefined, ...advice]) {
        if (found.has(keyOf(id, statement, name))) continue;
        const wordings = name ? [`${statement.says[0]} ${statement.advice[name].says}`] : statement.says;
        const used = new Set([...wordings.join().matchAll(/\{(\w+):/g)].map(([, fact]) => fact));
        const given = [...used].map((fact) => `${fact} ${describe(facts[fact], outlook.zone)}`);
        found.set(keyOf(id, statement, name), [
          `facts: ${[`now ${describe(outlook.now, outlook.zone)}`, ...given].join('; ')}`,
          ...wordings.map((wording) => `> ${fill(wording, facts, reader).replaceAll('\u00a0', ' ')}`),
        ]);
      }
    }
  }

  const all = new Map();
  for (const [id, statement] of Object.values(KINDS).flatMap(({ statements }) =>
    Object.entries(statements),
  )) {
    all.set(keyOf(id, statement), { title: id, lines: found.get(keyOf(id, statement)) });
    // Advice that several statements share is shown once, with the first that has an example of it.
    for (const [name, { says, audience }] of Object.entries(statement.advice ?? {})) {
      if (all.get(says)?.lines) continue;
      const title = `${id}, with the advice ${name}${audience ? ` for ${audience}` : ''}`;
      all.set(says, { title, lines: found.get(keyOf(id, statement, name)) });
    }
  }
  return [...all.values()];
}
