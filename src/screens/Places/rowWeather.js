/** @import { Gradient } from '../../components/theme' */
/** @import { WarningSummary } from '../../services/contract/warnings.js' */
/** @import { Overview } from '../../services/forecast/useOverviews' */
/** @import { Compared, Part } from '../../services/weather/compare.js' */
/** @import { Condition, Preferences } from '../../services/weather/types.js' */
import { colors, skyGradient } from '../../components/theme';
import { isCurrent } from '../../services/weather/age.js';
import { describeCompared, presentRow } from '../../services/weather/compare.js';
import { groupOf } from '../../services/weather/conditions.js';
import { formatRange, localTimeMark } from '../../services/weather/spanWords.js';
import { formatMoment, formatPlaceClock } from '../../services/weather/time.js';
import { formatTemp, UNKNOWN } from '../../services/weather/units.js';

/**
 * All that a row shows of the weather.
 * @typedef {object} RowWeather
 * @property {Gradient} sky
 * @property {{ condition: Condition | null, isDay: boolean }} [icon]
 * @property {string} figure
 * @property {string} [low]
 * @property {string} [when]
 * @property {string} line
 * @property {WarningSummary} [warning]
 */

/** @typedef {{ now: number, phoneOffset: number, preferences: Preferences }} Viewer */

/** @type {RowWeather} */
const NOTHING = { sky: [colors.surface, colors.surface], figure: UNKNOWN, line: ' ' };

/**
 * @param {string} line
 * @param {NonNullable<Overview['snapshot']>} snapshot
 * @param {Viewer} viewer
 */
const withAge = (line, snapshot, { now, preferences }) =>
  isCurrent(snapshot.fetchedAt, now)
    ? line
    : `${line} · forecast from ${formatMoment(snapshot.fetchedAt, now, snapshot.zone, preferences.hour12)}`;

/**
 * @param {Overview} overview
 * @param {Viewer} viewer
 * @returns {RowWeather}
 */
export function weatherNow({ snapshot, series, zone, warnings }, viewer) {
  const { now, phoneOffset, preferences } = viewer;
  const known = {
    when: zone && formatPlaceClock(now, zone, phoneOffset, preferences.hour12),
    warning: warnings.at(0),
  };
  if (!snapshot) return { ...NOTHING, ...known };
  const { temp, condition, isDay, band, line } = presentRow({ snapshot, series }, now, preferences);
  return {
    ...known,
    sky: skyGradient(groupOf(condition), isDay, band),
    icon: { condition, isDay },
    figure: formatTemp(temp, preferences),
    line: withAge(line, snapshot, viewer),
  };
}

/**
 * @param {Overview} overview
 * @param {Compared | 'over' | null} compared
 * @param {Part} part
 * @param {Viewer} viewer
 * @returns {RowWeather}
 */
export function weatherThen({ snapshot }, compared, part, viewer) {
  if (!snapshot) return NOTHING;
  if (!compared || compared === 'over')
    return { ...NOTHING, line: compared ? 'That time has passed here' : 'No forecast for that time' };
  const { now, phoneOffset, preferences } = viewer;
  const { condition, isDay, high, low, zone, warning } = compared;
  const hours =
    part === 'all'
      ? ''
      : formatRange(compared.hours, { ...preferences, zone }) +
        localTimeMark(zone, { now, ownOffset: phoneOffset });
  const [figure, lowest] = [high, low].map((temp) => formatTemp(temp, preferences));
  return {
    sky: skyGradient(groupOf(condition), isDay, isDay ? 'day' : 'night'),
    icon: { condition, isDay },
    figure,
    low: lowest === figure ? undefined : lowest,
    when: hours,
    line: withAge(describeCompared(compared, { ...preferences, now, zone }), snapshot, viewer),
    warning,
  };
}
