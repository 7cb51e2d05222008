/** @import { Facts, Figure } from '../../../src/services/weather/insights/types.js' */
/** @import { TimePhrase } from './timePhrases.js' */
import { dayClock, isLate } from '../../../src/services/weather/insights/parts.js';
import { HOUR } from '../../../src/services/weather/time.js';

/** @typedef {[from: number | Figure, to: number | Figure]} Edges */

/**
 * When a clause applies.
 * @typedef {object} Span
 * @property {Edges} wide Where something must show up.
 * @property {Edges} core Where something must hold.
 * @property {string} name A stretch of the day, or `figure`, `now`, `later` or `default`.
 * @property {boolean} tomorrow
 * @property {boolean} [loose] Holding at some point is enough.
 * @property {TimePhrase['relation']} [relation]
 */

/** Turns phrases of time into spans of this forecast. @param {Facts} facts */
export function createSpans({ kind, now, until, zone, figures, outline }) {
  const at = dayClock(now, zone);
  const late = isLate(outline.part);
  const nearEnd = kind === 'storm' ? until : at(late ? 30 : 24);

  /** @param {number | Figure} edge */
  const instant = (edge) => (typeof edge === 'number' ? edge : (figures[edge] ?? now));

  /** @type {Span} */
  const present = { name: 'now', wide: [now, now], core: [now, now], tomorrow: false };
  /** @type {Span} */
  const first = { ...present, wide: [now, now + 3 * HOUR] };
  /** @type {Span} */
  const whole = { name: 'default', wide: [now, until], core: [now, nearEnd], tomorrow: false };

  /** What comes after a span, or after now. @param {Span} [span] @returns {Span} */
  function following(span) {
    const isOpen = !span || span.name === 'default' || span.name === 'day' || span.name === 'now';
    const edge = span?.name === 'figure' && span.relation !== 'until' ? span.wide[0] : span?.core[1];
    const tomorrow = span?.tomorrow ?? false;
    const from = isOpen || edge === undefined ? (tomorrow ? at(33) : now + HOUR / 2) : edge;
    /** @type {Edges} */
    const edges = [from, tomorrow ? at(48) : Math.max(until, instant(from) + 3 * HOUR)];
    return { name: 'later', wide: edges, core: edges, loose: true, tomorrow };
  }

  /** @param {TimePhrase} phrase @param {boolean} inTomorrow @returns {Span} */
  function ofStretch({ name = 'day', hours = [0, 7, 22, 24], day, relation, text }, inTomorrow) {
    const hasPassed = at(hours[3]) <= now;
    const looksAhead = late || relation === 'by' || relation === 'until';
    const isImplied = name === 'day' ? late && !/rest|remainder|all/.test(text) : hasPassed && looksAhead;
    const isNightly = name === 'night' || name === 'smallHours';
    const tomorrow =
      day === 'tomorrow' ? name !== 'smallHours' : !day && !isNightly && (inTomorrow || isImplied);
    const isThisNight = outline.part === 'early' && isNightly && !day;
    const [wideFrom, coreFrom, coreTo, wideTo] = hours.map((hour) =>
      at(hour + (tomorrow ? 24 : isThisNight ? -24 : 0)),
    );
    const coreEnd = coreTo - now < (name === 'afternoon' ? 3 * HOUR : 1) ? wideTo : coreTo;
    const span = { name, relation, tomorrow: tomorrow && relation !== 'until' };
    const dayEnd = Math.max(wideTo, tomorrow ? at(48) : nearEnd);

    if (relation === 'until') {
      const from = inTomorrow && tomorrow && day !== 'tomorrow' ? at(30) : now;
      return {
        ...span,
        wide: /^(before|ahead)/.test(text)
          ? [from, Math.max(from, coreFrom)]
          : [Math.max(from, wideFrom - HOUR), wideTo],
        core: [from, Math.max(wideFrom, from)],
      };
    }
    if (relation === 'by')
      return { ...span, wide: [Math.max(now, wideFrom - 6 * HOUR), coreEnd], core: [coreFrom, coreEnd] };
    if (relation === 'after') {
      const from = name === 'evening' || name === 'midday' ? coreFrom : coreTo;
      return { ...span, wide: [from, dayEnd], core: [Math.min(wideTo, from + HOUR), dayEnd] };
    }
    if (relation === 'from')
      return { ...span, wide: [wideFrom, wideTo], core: [(coreFrom + coreTo) / 2, dayEnd] };
    const isLater = /\blater\b/.test(text);
    const from = isLater ? Math.max(wideFrom, now + HOUR / 2) : wideFrom;
    return {
      ...span,
      wide: [from, wideTo],
      core: [Math.max(from, coreFrom), coreEnd],
      loose: isLater || /\b(early|late)\b.*(day|tomorrow|tonight)/.test(text),
    };
  }

  /** @param {TimePhrase[]} phrases Those with a figure. @returns {Span} */
  function ofFigures(phrases) {
    const opening = phrases.find(({ relation }) => relation !== 'until')?.figure;
    const closing = phrases.find(({ relation }) => relation === 'until')?.figure;
    const from = opening ?? now;
    const end = closing ?? (opening === 'dryStart' ? 'dryEnd' : Math.max(nearEnd, instant(from) + 2 * HOUR));
    const relation = opening ? phrases[0].relation : 'until';
    const wideEnd = closing ?? Math.max(until, instant(from) + 3 * HOUR);
    return {
      name: 'figure',
      relation,
      wide: [from, wideEnd],
      core: [from, end],
      tomorrow: instant(from) >= at(30),
    };
  }

  /**
   * Every span that a clause names; what it says must hold in each.
   * @param {TimePhrase[]} phrases @param {Span | undefined} previous The last span named before it.
   * @returns {Span[]}
   */
  function named(phrases, previous) {
    const inTomorrow = phrases.some(({ day }) => day === 'tomorrow') || (previous?.tomorrow ?? false);
    const timed = phrases.filter(({ figure }) => figure);
    if (timed.length) {
      const lasting = phrases.filter(({ name, relation }) => name !== 'day' && relation === 'throughout');
      const span = ofFigures(timed);
      const end = phrases.find(({ hours, text }) => hours && /^(until|till)/.test(text));
      const closing =
        end && span.relation !== 'until' ? [{ ...ofStretch(end, inTomorrow), core: span.core }] : [];
      return [span, ...closing, ...lasting.map((phrase) => ofStretch(phrase, inTomorrow))];
    }
    const parts = phrases.filter(({ hours, name }) => hours && name !== 'day');
    const spans = parts.map((phrase) => ofStretch(phrase, inTomorrow));
    if (spans.length === 2 && parts[1].relation === 'until') {
      return [
        {
          ...spans[0],
          wide: [spans[0].wide[0], spans[1].wide[1]],
          core: [spans[0].core[0], spans[1].core[1]],
        },
      ];
    }
    if (spans.length) return spans;

    const has = (/** @type {string} */ name) => phrases.find((phrase) => phrase.name === name);
    const day = has('day');
    if (has('otherwise')) return [{ ...(previous?.tomorrow ? tomorrow : whole), loose: true }];
    if (has('untilThen') && previous) {
      const edge = previous.relation === 'until' ? previous.core[1] : previous.wide[0];
      return [{ ...whole, name: 'figure', relation: 'until', wide: [now, edge], core: [now, edge] }];
    }
    if (day && previous && previous.name !== 'now' && /rest|remainder/.test(day.text)) {
      const from = previous.wide[0] === 'rainStart' ? 'rainEnd' : following(previous).core[0];
      const span = ofStretch(day, inTomorrow);
      return [{ ...span, core: [from, span.core[1]] }];
    }
    if (has('now') && !has('later') && day?.relation !== 'until') return [present];
    if (has('first')) {
      const isMorning = inTomorrow || (late && /start/.test(has('first')?.text ?? '') && !day?.day);
      return [
        isMorning
          ? { name: 'morning', wide: [at(28), at(35)], core: [at(30), at(32)], tomorrow: true }
          : first,
      ];
    }
    if (day) return [ofStretch(day, inTomorrow)];
    if (previous && /after|there/.test(has('later')?.text ?? '')) return [following(previous)];
    return has('later') ? [following(previous?.tomorrow ? { ...previous, name: 'day' } : undefined)] : [];
  }

  /** @param {string} name @param {TimePhrase['hours']} hours @param {TimePhrase['day']} day */
  const stretch = (name, hours, day) =>
    ofStretch({ name, hours, day, relation: 'at', text: '', start: 0 }, false);

  const tomorrow = stretch('day', [0, 7, 22, 24], 'tomorrow');

  return {
    present,
    first,
    whole,
    following,
    named,
    ofStretch,
    instant,
    tonight: stretch('night', [18, 21, 30, 32], 'today'),
    tomorrow,
    daytime: stretch('day', [0, 7, 18, 18], 'today'),
    late,
    rainEnds: 'rainEnd' in figures,
  };
}

/** @typedef {ReturnType<typeof createSpans>} Spans */
