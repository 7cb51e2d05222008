/** @import { Hazard } from '../../contract/alerts.js' */
/** @import { Zone } from '../../contract/fields.js' */
/** @import { WarningSummary } from '../../contract/warnings.js' */
/** @import { Preferences } from '../types.js' */
import { capitalised, listed, nameOf, NAMES } from '../findingWords.js';
import { LIMITS } from '../limits.js';
import { formatSpan, localTimeMark } from '../spanWords.js';
import { fill } from '../statements/fill.js';
import { creditOf } from '../warnings.js';
import { ALERT_KINDS } from './hazards.js';

const ONLY_A_FORECAST = 'This is a forecast, not an official warning.';

/**
 * A later server can send a type that this app has no words for.
 * @param {Pick<Hazard, 'type'>} hazard
 */
export const isKnownHazard = ({ type }) => type in ALERT_KINDS;

/**
 * Few models forecast hail, so it is never stated as certain.
 * @param {Hazard} hazard
 */
const isDoubtful = ({ type, isPossible }) => isPossible || type === 'hail';

/** @param {Hazard} hazard */
const nameOfHazard = (hazard) => nameOf(ALERT_KINDS[hazard.type], { isPossible: isDoubtful(hazard) });

/**
 * "Thunderstorms forecast" or "Storms could form".
 * @param {Hazard} hazard
 */
export const headlineOf = (hazard) =>
  capitalised(nameOfHazard(hazard)) + (isDoubtful(hazard) ? '' : ' forecast');

/**
 * A wording for how strong it is, to follow its time.
 * @param {Hazard} hazard
 */
function strengthWording({ type, gust, rain, level, isPossible }) {
  if (type === 'damaging_wind') return ', with gusts to {gust:wind}';
  if (type === 'hail') return '';
  if (type === 'heavy_rain') return ', with about {rain:rain}';
  if (type === 'heavy_snow') return ', with about {snow:snow}';
  const feeling = isPossible ? ', when it could feel' : ', feeling';
  if (type === 'dangerous_heat') return `${feeling} as hot as {feels:temp}`;
  if (type === 'dangerous_cold') return `${feeling} as cold as {feels:temp}`;
  if (type === 'freezing_rain')
    return rain >= LIMITS.wet ? ', with {rain:rain} that could glaze roads' : ', enough for a thin glaze';
  const figures = [
    // A damaging gust has an alert of its own.
    gust !== null && gust >= LIMITS.gust.notable && gust < LIMITS.gust.damaging && 'gusts to {gust:wind}',
    rain >= LIMITS.wet ? '{rain:rain} of rain' : isPossible && 'little or no rain',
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
 * "from 16:00 to 18:00", on the place's clock.
 * @param {Hazard} hazard
 * @param {AlertReader} reader
 * @param {boolean} isOver Times that are past, or no longer forecast, are not told from now.
 */
const timeOf = (hazard, reader, isOver) =>
  formatSpan(hazard, { ...reader, zone: hazard.zone }, { isOver }) + localTimeMark(hazard.zone, reader);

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
    return `${capitalised(nameOfHazard(each))} ${time}${strengthOf(each, reader)}.`;
  });
  const names = [
    ...new Set(
      hazards.map((each) => (isDoubtful(each) ? 'possible ' : '') + NAMES[ALERT_KINDS[each.type]].name),
    ),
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
  formatSpan(warning, { ...reader, zone: warning.zone }, { isExact: true }) +
  localTimeMark(warning.zone, reader);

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
