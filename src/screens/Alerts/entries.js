// How each kind of inbox entry reads.
/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { Alert } from '../../services/contract/alerts.js' */
/** @import { AlertReader } from '../../services/weather/alerts/words.js' */
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import { colors, VERDICT_TONES, warningTint } from '../../components/theme';
import { isInForce } from '../../services/weather/alerts/hazards.js';
import { describeHazard, headlineOf, warningTime } from '../../services/weather/alerts/words.js';
import { capitalised } from '../../services/weather/findingWords.js';
import { changeText } from '../../services/weather/plans/words.js';
import { byGravity, creditOf } from '../../services/weather/warnings.js';

/** @typedef {{ Icon: LucideIcon, color: string, headline: string, status: string, detail: string }} Look */

const HAZARDS = {
  thunderstorm: { Icon: CloudLightning, color: colors.sun },
  hail: { Icon: CloudHail, color: colors.sun },
  freezing_rain: { Icon: ThermometerSnowflake, color: colors.ice },
  damaging_wind: { Icon: Wind, color: colors.alarm },
  heavy_rain: { Icon: CloudRain, color: colors.water },
  heavy_snow: { Icon: Snowflake, color: colors.text },
  dangerous_heat: { Icon: ThermometerSun, color: colors.alarm },
  dangerous_cold: { Icon: ThermometerSnowflake, color: colors.water },
};

const OUTCOMES = {
  dropped: 'no longer forecast',
  renewed: 'see the newer alert',
  left: 'you have moved away',
};

/**
 * @param {Alert} alert
 * @param {AlertReader} reader
 * @returns {Look | null}
 */
export function lookOf(alert, reader) {
  const { hazard, warning, planChange, outcome } = alert;
  const isOver = !isInForce(alert, reader.now);
  if (hazard) {
    const status = isOver ? ((outcome && OUTCOMES[outcome]) ?? 'ended') : 'from the forecast';
    return {
      ...HAZARDS[hazard.type],
      headline: headlineOf(hazard),
      status,
      detail: describeHazard(hazard, reader, isOver),
    };
  }
  if (warning) {
    const time = warningTime(warning, reader);
    const ending = {
      dropped: 'The agency no longer lists it here.',
      left: 'You have moved away.',
      renewed: 'The agency has raised it. See the newer alert.',
    };
    const detail = isOver
      ? (outcome && ending[outcome]) || `It held ${time}.`
      : `${capitalised(time)}. Read the full text\u00a0›`;
    return {
      Icon: TriangleAlert,
      color: warningTint(warning).mark,
      headline: capitalised(warning.name),
      status: creditOf(warning),
      detail,
    };
  }
  if (!planChange) return null;
  const { headline, body } = changeText(planChange, reader);
  return {
    Icon: CalendarCheck,
    color: colors[VERDICT_TONES[planChange.verdict.level]],
    headline,
    status: 'your plan',
    detail: body,
  };
}

/**
 * One row for a warning that holds for several places.
 * @param {Alert[]} alerts
 */
export function merged(alerts) {
  /** @type {Map<string | number, Alert>} */
  const rows = new Map();
  for (const alert of alerts) {
    const key = alert.warning ? `${alert.warning.id} ${alert.warning.end} ${alert.outcome}` : alert.id;
    const first = rows.get(key);
    rows.set(
      key,
      first
        ? { ...first, id: Math.max(first.id, alert.id), placeName: `${first.placeName}, ${alert.placeName}` }
        : alert,
    );
  }
  return [...rows.values()];
}

/**
 * Official warnings come first, the worst of them on top. The rest keep their order.
 * @param {number} now
 * @returns {(a: Alert, b: Alert) => number}
 */
export const officialFirst =
  (now) =>
  ({ warning: a }, { warning: b }) =>
    a && b ? byGravity(now)(a, b) : Number(!a) - Number(!b);
