/** @import { FoundPlace, Source } from '../../src/services/weather/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Spend } from '../forecast/spending.js' */
/** @import { Candidate } from '../providers/geocoding.js' */
/** @import { WeatherSettings } from '../providers/settings.js' */
import { MIN_SEARCH_LENGTH } from '../../src/services/weather/limits.js';
import { DAY } from '../../src/services/weather/time.js';
import { createGeocoder } from '../providers/geocoding.js';
import { SharedCache } from '../sharedCache.js';
import { fold, relevance } from './ranking.js';

const SHOWN = 10;
/** A small Springfield is far down the list of Springfields. */
const RANKED = 100;
const MAX_DROPPED_WORDS = 3;

/** @param {string} typed */
const tidy = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .replace(/ ?[,;] ?/g, ', ')
    .replace(/^[, ]+|[, ]+$/g, '');

/** What may be the name alone, longest first. @param {string} query */
function shorterNames(query) {
  const [head] = query.split(',');
  const words = head.split(' ');
  const cuts = Array.from({ length: Math.min(MAX_DROPPED_WORDS, words.length - 1) }, (_, index) =>
    words.slice(0, -index - 1).join(' '),
  );
  return (head === query ? cuts : [head, ...cuts]).filter((name) => name.length >= MIN_SEARCH_LENGTH);
}

/** @typedef {(userId: string, query: string) => Promise<{ source: Source, results: FoundPlace[] }>} Search */

/** @param {Context} context @param {WeatherSettings} settings @param {Spend} spend @returns {Search} */
export function createSearch({ clock }, settings, spend) {
  const geocode = createGeocoder(settings, clock);
  /** @type {SharedCache<{ fetchedAt: number, found: Candidate[] }>} */
  const cache = new SharedCache({ max: 1000, freshFor: DAY, clock });

  /** @param {string} userId @param {string} name @param {number} count */
  async function lookUp(userId, name, count) {
    const key = `${count} ${name.toLowerCase()}`;
    if (cache.needsLoad(key)) await spend(userId, 1);
    return (await cache.get(key, async () => ({ fetchedAt: clock(), found: await geocode(name, count) })))
      .found;
  }

  return async (userId, typed) => {
    const query = tidy(typed);
    let found = query.length >= MIN_SEARCH_LENGTH ? await lookUp(userId, query, SHOWN) : [];
    for (const name of shorterNames(query)) {
      if (found.length) break;
      // A cut name matches much that was never meant, such as every "New…" for "New Atlantis".
      found = (await lookUp(userId, name, RANKED)).filter(
        (place) =>
          query.startsWith(`${name},`) || fold(place.name) === fold(name) || relevance(place, query) > 0,
      );
    }
    const results = found
      .map((place) => ({ place, score: relevance(place, query) }))
      .sort((a, b) => b.score - a.score)
      .slice(0, SHOWN)
      .map(({ place }) => place);
    return { source: settings.searchSource, results };
  };
}
