/** @import { Notice } from '../src/services/weather/notices/types.js' */

/**
 * "de" for "de-AT", or for the first language of an Accept-Language header. English where there is none.
 * @param {string} [tag]
 */
export function languageOf(tag = '') {
  const [language = 'en'] = /^[a-z]{2,3}\b/.exec(tag.trim().toLowerCase()) ?? [];
  // Phones name Norwegian by its written form, and agencies do not.
  return language === 'nb' || language === 'nn' ? 'no' : language;
}

/** @param {Pick<import('fastify').FastifyRequest, 'headers'>} request */
export const languageOfCaller = ({ headers }) => languageOf(headers['accept-language']);

/**
 * A notice of a warning with its quote in that language, where the agency has sent one.
 * @param {Notice} notice
 * @param {string} language
 * @returns {Notice}
 */
export function quotedIn(notice, language) {
  if (notice.source !== 'warning') return notice;
  const { quotes, ...facts } = notice.facts;
  return { ...notice, facts: { ...facts, quote: quotes?.[language] ?? facts.quote } };
}
