/** @import { Found, FoundPlace } from '../../src/services/contract/places.js' */
/** @import { Spend } from '../allowances.js' */
/** @import { Context } from '../context.js' */
/** @import { Candidate } from '../providers/geocoding.js' */
/** @import { OpenMeteo } from '../providers/openMeteo.js' */
/** @import { WeatherSettings } from '../providers/settings.js' */
import { LRUCache } from 'lru-cache';
import { MIN_SEARCH_LENGTH } from '../../src/services/contract/limits.js';
import { fold } from '../../src/services/weather/fold.js';
import { DAY } from '../../src/services/weather/time.js';
import { createGeocoder } from '../providers/geocoding.js';
import { describedBy, isArea } from './ranking.js';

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

/**
 * The ways to read a query as a name and words that describe it, longest name first.
 * @param {string} query
 */
function readingsOf(query) {
  const [head] = query.split(',');
  const words = head.split(' ');
  const cuts = Array.from({ length: Math.min(MAX_DROPPED_WORDS, words.length - 1) }, (_, index) =>
    words.slice(0, -index - 1).join(' '),
  );
  return (head === query ? cuts : [head, ...cuts])
    .filter((name) => name.length >= MIN_SEARCH_LENGTH)
    .map((name) => ({
      name,
      rest: query.slice(name.length).replace(/^[, ]+/, ''),
      isWholeName: name === head,
    }));
}

/**
 * Those that the words describe, best first and otherwise in the provider's order, which is by importance.
 * @param {Candidate[]} places
 * @param {string} rest
 */
const described = (places, rest) =>
  places
    .map((place) => ({ place, score: describedBy(place, rest) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ place }) => place);

/**
 * @param {Candidate[]} places
 * @param {string} name
 */
const namedExactly = (places, name) => places.filter((place) => fold(place.name) === fold(name));

/**
 * Gives each place the largest district that tells it from its namesakes in the region.
 * @param {Candidate[]} places
 * @returns {FoundPlace[]}
 */
const withCounties = (places) =>
  places.slice(0, SHOWN).map((place) => {
    const namesakes = places.filter(
      (other) => other !== place && other.name === place.name && other.region === place.region,
    );
    const own = place.districts.find(
      (district, level) => district && namesakes.every((other) => other.districts[level] !== district),
    );
    return { ...place, county: own ?? place.districts[0] };
  });

/** @typedef {(query: string, payer: string) => Promise<Found>} Search */

/**
 * @param {Context} context
 * @param {{ settings: WeatherSettings, openMeteo: OpenMeteo, spend: Spend }} parts
 * @returns {Search}
 */
export function createSearch({ clock }, { settings, openMeteo, spend }) {
  const geocode = createGeocoder(settings, openMeteo);
  /** @type {LRUCache<string, Candidate[], { name: string, count: number }>} */
  const cache = new LRUCache({
    max: 1000,
    ttl: DAY,
    ttlResolution: 0,
    perf: { now: clock },
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => geocode(context.name, context.count),
  });

  /**
   * @param {string} name
   * @param {number} count
   * @param {string} payer
   */
  async function lookUp(name, count, payer) {
    const key = `${count} ${name.toLowerCase()}`;
    const known = cache.get(key);
    if (known) return known;
    const refund = await spend(payer, 1);
    /** @type {LRUCache.Status<string, Candidate[], { name: string, count: number }>} */
    const status = {};
    try {
      return await cache.forceFetch(key, { context: { name, count }, status });
    } finally {
      // The call failed, or it was someone else's.
      if (!status.fetchResolved) await refund(1);
    }
  }

  /**
   * @param {string} query
   * @param {string} payer
   * @returns {Promise<{ places: Candidate[], unmatched: string | null }>}
   */
  async function find(query, payer) {
    const readings = readingsOf(query);
    const whole = query.length >= MIN_SEARCH_LENGTH ? await lookUp(query, SHOWN, payer) : [];
    if (readings.length === 0) return { places: whole, unmatched: null };
    if (whole.length && !readings[0].isWholeName) {
      // Without a comma, the whole text may be a name. The rest can then only order the places that bear its start.
      const first = readings.flatMap(({ name, rest }) => described(namedExactly(whole, name), rest));
      return { places: [...new Set([...namedExactly(whole, query), ...first, ...whole])], unmatched: null };
    }

    let fallback = { places: whole, unmatched: whole.length ? readings[0].rest : null };
    for (const { name, rest, isWholeName } of readings) {
      const found = described(whole, rest).length ? whole : await lookUp(name, RANKED, payer);
      const best = described(found, rest);
      // A cut name matches much that was never meant, such as every "New…" for "New Atlantis".
      const named = isWholeName ? found : namedExactly(found, name);
      if (best.length) return { places: [...new Set([...best, ...named])], unmatched: null };
      if (named.length && !fallback.places.length) fallback = { places: named, unmatched: rest };
      if (isWholeName && found.length) break;
    }
    return fallback;
  }

  return async (typed, payer) => {
    const { places, unmatched } = await find(tidy(typed), payer);
    return {
      source: settings.searchSource,
      results: withCounties(places),
      unmatched,
      isArea: isArea(typed, places),
    };
  };
}
