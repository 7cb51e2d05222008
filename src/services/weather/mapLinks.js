// Where map apps put a point in their links. No link is ever followed.

const FIGURE = String.raw`([+-]?\d{1,3}(?:\.\d+)?)`;
const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;

/** What names the pin. Google's "@" and the others' "#map" give only the middle of the view, which may be far from it. */
const PINS = [
  new RegExp(`!3d${FIGURE}!4d${FIGURE}`, 'g'),
  new RegExp(`[?&]mlat=${FIGURE}&mlon=${FIGURE}`, 'g'),
  /[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?([^&(#]+)/g,
  /\/(?:place|search)\/([^/?]+)/g,
  new RegExp(`(?:^geo:|[?&]ll=)(?!0, ?0(?![.\\d]))${FIGURE}, ?${FIGURE}`, 'gi'),
];
const VIEW = new RegExp(`[@=/?]${DECIMAL}[,/] ?${DECIMAL}`, 'g');

/** A link that names a place or a route has its pin somewhere else than the middle. */
const HAS_A_PIN = /\/(?:place|search|dir)\/[^@]|[?&](?:q|query)=/;

/** @param {string} link */
function decoded(link) {
  try {
    return decodeURIComponent(link.replaceAll('+', ' '));
  } catch {
    // It was cut off in the middle of an escape.
    return link;
  }
}

/**
 * The parts of a link that may be its point, the likeliest first.
 * @param {string} link
 */
export function pointsIn(link) {
  const text = decoded(link);
  // Google lists the places that were looked at before the one that is shown.
  return [...PINS, ...(HAS_A_PIN.test(text) ? [] : [VIEW])].flatMap((pattern) =>
    [...text.matchAll(pattern)].map((match) => match.slice(1).join(', ')).reverse(),
  );
}
