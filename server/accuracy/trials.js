// Runs past forecasts through the product's own blend, outlook and range.
/** @import { Model, Snapshot } from '../../src/services/contract/forecast.js' */
/** @import { Doubt } from '../../src/services/weather/blend/range.js' */
import { blended } from '../../src/services/weather/blend/blend.js';
import { doubtOf } from '../../src/services/weather/blend/range.js';
import { dayOf } from '../../src/services/weather/outlook/days.js';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { indexBy } from '../../src/services/weather/outlook/runs.js';
import { addDays, HOUR, zoneOfOffset } from '../../src/services/weather/time.js';
import { LEADS } from '../providers/pastWeather.js';

/**
 * What the models said of one day's high or low, so many days before, and what the station then observed.
 * @typedef {object} Row
 * @property {string} station
 * @property {'high' | 'low'} end
 * @property {string} date
 * @property {number} lead
 * @property {number} observed
 * @property {Partial<Record<Model, number>> & { local: number }} said
 */

/** @typedef {{ figure: number, doubt: Doubt }} Shown What the app would have shown. */
/** @typedef {Row & { ours: Shown, alone: Shown }} Trial `alone` is without the other models. */

/** The hours of each model's low and high. They differ, as real models' do, so that the fit has work to do. */
const TIMING = { local: [5, 15], ecmwf: [6, 14], ecmwfAi: [6, 12], icon: [4, 16] };

/** Where only highs are known, the low lies this far below. */
const USUAL_DROP = 8;

/**
 * Hours on a cosine from each low to each high. They are kept within their own day's two figures, so that the model's
 * high and low are exactly those of the rows.
 * @param {({ high: number, low: number } | null)[]} days
 * @param {number[]} timing
 */
const hoursOf = (days, [lowAt, highAt]) =>
  days.flatMap((day, index) =>
    Array.from({ length: 24 }, (_, hour) => {
      if (!day) return null;
      const turns = [
        [highAt - 24, (days[index - 1] ?? day).high],
        [lowAt, day.low],
        [highAt, day.high],
        [lowAt + 24, (days[index + 1] ?? day).low],
      ];
      const next = turns.findIndex(([at]) => at > hour);
      const [[from, first], [to, second]] = turns.slice(next - 1);
      const temp = first + ((second - first) * (1 - Math.cos((Math.PI * (hour - from)) / (to - from)))) / 2;
      return Math.min(Math.max(temp, day.low), day.high);
    }),
  );

/**
 * The forecast of one noon, with and without the other models. A day that has no row at its own lead takes the row with
 * the nearest lead, or else that of the nearest day, and is not scored.
 * @param {string} issued
 * @param {(key: string) => Row[]} rowsAt By their date and end.
 */
function forecastsOf(issued, rowsAt) {
  /** @type {(lead: number, end: Row['end']) => Row | undefined} */
  const rowFor = (lead, end) =>
    [0, ...LEADS.flatMap((days) => [days, -days])]
      .map((days) => rowsAt(`${addDays(issued, lead + days)} ${end}`))
      .find((rows) => rows.length)
      ?.toSorted((a, b) => Math.abs(a.lead - lead) - Math.abs(b.lead - lead))[0];
  const pairs = [0, ...LEADS].map((lead) => [rowFor(lead, 'high'), rowFor(lead, 'low')]);

  /** @param {keyof typeof TIMING} model */
  const daysOfModel = (model) =>
    pairs.map(([highs, lows]) => {
      const high = highs?.said[model];
      const low = lows ? lows.said[model] : Number(high) - USUAL_DROP;
      return high === undefined || low === undefined ? null : { high, low: Math.min(low, high) };
    });
  const { local: temp, ...temps } = Object.fromEntries(
    Object.entries(TIMING).map(([model, timing]) => [
      model,
      hoursOf(daysOfModel(/** @type {keyof typeof TIMING} */ (model)), timing),
    ]),
  );

  const start = Date.parse(issued);
  const days = daysOfModel('local');
  const none = { precip: [], chance: [], uv: [] };
  /** @type {Snapshot} */
  const snapshot = {
    ...{ source: 'replay', fetchedAt: start + 12 * HOUR, zone: zoneOfOffset(0), current: null, air: null },
    slots: { start, precip: [] },
    hours: {
      ...{ ...none, start, temp, feels: [], snow: [], code: [], cape: [], lifted: [] },
      ...{ wind: [], wind80: [], windDir: [], gust: [], humidity: [], pressure: [], visibility: [] },
    },
    days: {
      ...{ ...none, start: issued, sunrise: [], sunset: [], condition: days.map(() => null) },
      ...{ max: days.map((day) => day?.high ?? null), min: days.map((day) => day?.low ?? null) },
    },
  };
  return [blended(snapshot, { start, temps }), snapshot].map((each) => outlookOf(each, each.fetchedAt));
}

/**
 * @param {Row[]} rows Of one station.
 * @returns {Trial[]}
 */
export function trialsOf(rows) {
  const rowsAt = indexBy(rows, ({ date, end }) => `${date} ${end}`);
  const issuedOf = (/** @type {Row} */ { date, lead }) => addDays(date, -lead);
  const issuedOn = indexBy(rows, issuedOf);
  return [...new Set(rows.map(issuedOf))].flatMap((issued) => {
    const outlooks = forecastsOf(issued, rowsAt);
    return issuedOn(issued).flatMap((row) => {
      const [ours, alone] = outlooks.map((outlook) => ({
        figure: dayOf(outlook, row.date)?.[row.end] ?? NaN,
        doubt: doubtOf(outlook, row.date, row.end),
      }));
      return Number.isNaN(ours.figure) ? [] : { ...row, ours, alone };
    });
  });
}
