/** @import { AlertType, Hazard } from '../../contract/alerts.js' */
/** @import { Zone } from '../../contract/fields.js' */
/** @import { WarningSummary } from '../../contract/warnings.js' */
/** @import { Preferences } from '../types.js' */
import { capitalised, listed } from '../dayWords.js';
import { LIMITS } from '../outlook/events.js';
import { fill } from '../statements/fill.js';
import { daySuffix, formatClock, formatHour, offsetAt } from '../time.js';
import { creditOf, formatWarningTime } from '../warnings.js';

/** As on the storm card, a weaker gust is not worth naming. */
const NOTABLE_GUST = 35;

const ONLY_A_FORECAST = 'This is a forecast, not an official warning.';

/** @type {Record<AlertType, { name: string, possible: string }>} */
const NAMES = {
  thunderstorm: { name: 'thunderstorms', possible: 'storms could form' },
  hail: { name: 'hail', possible: 'hail possible' },
  freezing_rain: { name: 'freezing rain', possible: 'freezing rain possible' },
  damaging_wind: { name: 'damaging wind', possible: 'damaging wind possible' },
  heavy_rain: { name: 'heavy rain', possible: 'heavy rain possible' },
  heavy_snow: { name: 'heavy snow', possible: 'heavy snow possible' },
  dangerous_heat: { name: 'dangerous heat', possible: 'dangerous heat possible' },
  dangerous_cold: { name: 'dangerous cold', possible: 'dangerous cold possible' },
};

/**
 * A later server can send a type that this app has no words for.
 * @param {Pick<Hazard, 'type'>} hazard
 */
export const isKnownHazard = ({ type }) => type in NAMES;

/**
 * Few models forecast hail, so it is never stated as certain.
 * @param {Hazard} hazard
 */
const isDoubtful = ({ type, isPossible }) => isPossible || type === 'hail';

/** @param {Hazard} hazard */
const nameOf = (hazard) => NAMES[hazard.type][isDoubtful(hazard) ? 'possible' : 'name'];

/**
 * "Thunderstorms forecast" or "Storms could form".
 * @param {Hazard} hazard
 */
export const headlineOf = (hazard) => capitalised(nameOf(hazard)) + (isDoubtful(hazard) ? '' : ' forecast');

/**
 * A wording for how strong it is, to follow its time.
 * @param {Hazard} hazard
 */
function strengthWording({ type, gust, rain, level, isPossible }) {
  if (type === 'damaging_wind') return ', with gusts to {gust:wind}';
  if (type === 'hail') return '';
  if (type === 'heavy_rain') return ', with about {rain:rain}';
  if (type === 'heavy_snow') return ', with about {snow:snow}';
  if (type === 'dangerous_heat') return ', feeling as hot as {feels:temp}';
  if (type === 'dangerous_cold') return ', feeling as cold as {feels:temp}';
  if (type === 'freezing_rain')
    return rain >= 0.1 ? ', with {rain:rain} that could glaze roads' : ', enough for a thin glaze';
  const figures = [
    // A damaging gust has an alert of its own.
    gust !== null && gust >= NOTABLE_GUST && gust < LIMITS.damagingGust && 'gusts to {gust:wind}',
    rain >= 0.1 ? '{rain:rain} of rain' : isPossible && 'little or no rain',
  ].flatMap((figure) => figure || []);
  return (figures.length ? `, with ${listed(figures)}` : '') + (level ? `. Storm risk is ${level}` : '');
}

/**
 * @param {Hazard} hazard
 * @param {AlertReader} reader
 */
const strengthOf = (hazard, reader) =>
  fill(strengthWording(hazard), hazard, { ...reader, zone: hazard.zone });

/**
 * @typedef {Preferences & { now: number, ownOffset: number }} AlertReader `ownOffset` is that of the reader's clock.
 */

/**
 * What must follow a time that is not on the reader's own clock.
 * @param {Zone} zone
 * @param {Pick<AlertReader, 'now' | 'ownOffset'>} reader
 */
export const localTimeMark = (zone, { now, ownOffset }) =>
  offsetAt(now, zone) === ownOffset ? '' : ' local time';

/**
 * "from 16:00 to 18:00", on the place's clock.
 * @param {Hazard} hazard
 * @param {AlertReader} reader
 * @param {boolean} isOver Times that are past, or no longer forecast, are not told from now.
 */
function timeOf(hazard, reader, isOver) {
  const { start, end, zone, isBroken } = hazard;
  const { now, hour12 } = reader;
  const [firstDay, lastDay] = [start, end - 1].map((time) => daySuffix(time, now, zone));
  const from = formatHour(start, zone, hour12) + (firstDay === lastDay ? '' : firstDay || ' today');
  // "12 AM yesterday" would be the start of that day.
  const to = formatClock(end, zone, false) === '00:00' ? 'midnight' : formatHour(end, zone, hour12);
  const span = isOver
    ? `from ${from} to ${to}${lastDay}`
    : fill('{hazard:span}', { hazard }, { ...reader, zone });
  // A start to the minute is an estimate, which radar may since have moved on Home.
  const told = span.replace(/^from (?=\d+:(?!00|15|30|45))/, 'from about ');
  return `${isBroken ? 'at times ' : ''}${told}${localTimeMark(zone, reader)}`;
}

/**
 * What stands under an inbox entry's headline.
 * @type {typeof timeOf}
 */
export const describeHazard = (hazard, reader, isOver) =>
  `${capitalised(timeOf(hazard, reader, isOver))}${strengthOf(isOver ? { ...hazard, level: null } : hazard, reader)}.`;

/**
 * One push for all that was found at a place.
 * @param {Hazard[]} hazards
 * @param {AlertReader} reader
 */
export function alertText(hazards, reader) {
  const times = hazards.map((each) => timeOf(each, reader, false));
  const sentences = hazards.map((each, index) => {
    const time = times[index] === times[index - 1] ? 'at the same time' : times[index];
    return `${capitalised(nameOf(each))} ${time}${strengthOf(each, reader)}.`;
  });
  const names = [
    ...new Set(hazards.map((each) => (isDoubtful(each) ? 'possible ' : '') + NAMES[each.type].name)),
  ];
  return {
    headline: names.length === 1 ? headlineOf(hazards[0]) : capitalised(listed(names)),
    body: [...sentences, ONLY_A_FORECAST].join(' '),
  };
}

/**
 * "until 18:45", on the place's clock.
 * @param {WarningSummary & { zone: Zone }} warning
 * @param {Pick<AlertReader, 'now' | 'hour12' | 'ownOffset'>} reader
 */
export const warningTime = (warning, reader) =>
  formatWarningTime(warning, { ...reader, zone: warning.zone }) + localTimeMark(warning.zone, reader);

/**
 * The push for an official warning: its name, when it holds, and the agency's own first words.
 * @param {WarningSummary & { zone: Zone }} warning
 * @param {AlertReader} reader
 */
export function warningText(warning, reader) {
  const { name, agency, quote, source } = warning;
  const who = source === 'sample' ? creditOf(warning) : agency;
  return {
    headline: capitalised(name),
    body: `${capitalised(warningTime(warning, reader))}. ${who}${quote ? `: ${quote}` : '.'}`,
  };
}
