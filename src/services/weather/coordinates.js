/** @import { Point } from '../contract/fields.js' */
import { pointsIn } from './mapLinks.js';

/**
 * `otherPoint` is a second way to read it, of which the user must choose.
 * @typedef {{ point: Point, otherPoint?: Point } | { title?: string, problem: string } | null} Read
 */

const PASTE_INSTEAD =
  'In the map app, hold your finger on the spot, then copy its coordinates and paste them here.';
const PLUS_CODE = /^\s*[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}\b/i;

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;

/** Degrees, and perhaps minutes and seconds, which are set off by their marks or by spaces. */
const ANGLE = String.raw`(${NUMBER})(?:(?: ?° ?| |:)(${NUMBER})(?:(?: ?' ?| |:)(${NUMBER}) ?"?| ?')?| ?°)??`;

/** The hemisphere is a sign, a letter in front, or a letter behind. Each form has the same groups. */
const FORMS = [`([+-]?) ?${ANGLE}()`, `([NSEW]) ?${ANGLE}()`, `()${ANGLE} ?([NSEW])`].map(
  (part) => new RegExp(`^${part}(?: ?[,;/] ?| ${part.includes('NSEW') ? '?' : ''})${part}$`),
);

/**
 * One spelling for each mark, whatever keyboard or app it came from.
 * @param {string} typed
 */
function tidy(typed) {
  const text = typed
    .toUpperCase()
    .replace(/[º˚]|DEG(?:REES)?/g, '°')
    .replace(/[″“”]|''|′′|’’/g, '"')
    .replace(/[′‘’´`]/g, "'")
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/\b(N)ORTH|\b(S)OUTH|\b(E)AST|\b(W)EST/g, '$1$2$3$4')
    .replace(/\b(?:LAT(?:ITUDE)?|LONG?(?:ITUDE)?|LNG)\b ?[:=]?|[()[\]]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  // A comma between digits is a decimal one where there are no points, and something else parts the two numbers.
  const hasDecimalCommas = !text.includes('.') && /\d,\d.*[ ;/].*\d/.test(text);
  return hasDecimalCommas
    ? text.replace(/(\d),(\d)/g, '$1.$2')
    : text.replace(/^(-?\d+),(\d+),(-?\d+),(\d+)$/, '$1.$2,$3.$4');
}

/** @param {(string | undefined)[]} groups */
function angleOf([before, degrees, minutes = '0', seconds = '0', after]) {
  const side = `${before}${after}`;
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isValid = Number(minutes) < 60 && Number(seconds) < 60;
  return { side, value: isValid ? Math.round(/[-SW]/.test(side) ? -size * 1e6 : size * 1e6) / 1e6 + 0 : NaN };
}

/**
 * Reads coordinates and map links as people type and paste them. Null if the text is something else, such as a town or a postcode.
 * @param {string} typed
 * @returns {Read}
 */
export function readCoordinates(typed) {
  const link = /\b(?:https?:\/\/|geo:)\S+/i.exec(typed)?.[0];
  if (link) {
    const points = pointsIn(link).flatMap((text) => readFigures(text) ?? []);
    return points.at(0) ?? { title: 'That link holds no point', problem: PASTE_INSTEAD };
  }
  if (PLUS_CODE.test(typed)) return { title: 'Plus codes cannot be read', problem: PASTE_INSTEAD };
  return readFigures(typed);
}

/**
 * @param {string} typed
 * @returns {Read}
 */
function readFigures(typed) {
  const text = tidy(typed);
  // German and Dutch write O for east, and French, Spanish and Italian for west.
  if (/^[^O]*O[^O]*$/.test(text)) {
    const [east, west] = ['E', 'W'].map((side) => readFigures(text.replace('O', side)));
    return east && west && 'point' in east && 'point' in west ? { ...east, otherPoint: west.point } : east;
  }
  const groups = FORMS.map((form) => form.exec(text)).find(Boolean);
  // Two bare whole numbers are more likely a postcode.
  if (!groups || !/[.,°NSEW]/.test(text)) return null;

  const angles = [angleOf(groups.slice(1, 6)), angleOf(groups.slice(6, 11))];
  const [lat, lon] = /[EW]/.test(angles[0].side) ? angles.reverse() : angles;
  if (/[EW]/.test(lat.side) || /[NS]/.test(lon.side))
    return { problem: 'One figure needs N or S, and the other E or W' };
  if (Number.isNaN(lat.value + lon.value)) return { problem: 'Minutes and seconds go up to 59' };
  if (Math.abs(lat.value) > 90) return { problem: 'Latitude goes from −90 to 90, and comes first' };
  if (Math.abs(lon.value) > 180) return { problem: 'Longitude goes from −180 to 180' };
  return { point: { lat: lat.value, lon: lon.value } };
}

/**
 * "39.7392° N, 104.9903° W".
 * @param {Point} point
 */
export const formatCoordinates = ({ lat, lon }) =>
  `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
