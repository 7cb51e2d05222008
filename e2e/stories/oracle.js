// Judges a story's pushes by their words and by the rules of docs/alerts.md. It imports nothing of the product.
import assert from 'node:assert/strict';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** How long something may be owed while FCM works: a calm place is checked hourly, and a feed each minute. */
const ONE_CHECK = { hazard: HOUR, warning: 2 * MINUTE };

const SWITCH_OF = {
  gale: 'pushWind',
  storm: 'pushThunder',
  'Severe Thunderstorm Warning': 'pushWarnings',
  'Flood Warning': 'pushWarnings',
  'Wind Advisory': 'pushAdvisories',
};

const isNear = (a, b) => Math.max(a.start - b.end, b.start - a.end) < 2 * HOUR;
const isWorse = (now, before) =>
  now.kind === 'gale' ? now.gust - before.gust >= 25 : now.isSure && !before.isSure;

/** The first instant from `time` on at which a UTC clock shows this. */
function next(clock, time) {
  const [hour, minute] = clock.split(':').map(Number);
  const today = time - (time % DAY) + hour * HOUR + minute * MINUTE;
  return today >= time ? today : today + DAY;
}

/** The hazards that a push's sentences tell. */
function hazardsIn(body, at) {
  const hazards = [];
  for (const sentence of body.split('. ')) {
    const [name] = /^(Damaging wind|Thunderstorms|Storms could form)/.exec(sentence) ?? [];
    if (!name) continue;
    const clocks = sentence.replace('midnight', '00:00').match(/\d\d:\d\d/g) ?? [];
    const start = clocks.length === 2 ? next(clocks[0], at - HOUR) : at;
    const span = sentence.includes('at the same time')
      ? hazards.at(-1)
      : { start, end: next(clocks.at(-1), start + 1) };
    const gust = Number(/gusts to (\d+)/.exec(sentence)?.[1]);
    const kind = name === 'Damaging wind' ? 'gale' : 'storm';
    hazards.push({ kind, gust, isSure: name !== 'Storms could form', start: span.start, end: span.end });
  }
  return hazards;
}

/** What one phone has heard, and what it is still owed. */
export function createOracle(world, person) {
  const heard = { hazards: [], warnings: [] };
  let owedFor = new Map();
  const isWanted = (kind) => person.switches[SWITCH_OF[kind]] ?? true;
  const watchedTowns = () => [...new Set(person.places.filter(({ bell }) => bell).map(({ town }) => town))];

  function hearWarning(title, body, towns) {
    const warning = world.warnings.find(({ serial }) => body.includes(`Take care ${serial}.`));
    const isRaised = title.startsWith('Tornado Emergency');
    const all = title.endsWith(' more')
      ? watchedTowns().filter((town) => warning.towns.includes(town))
      : towns;
    assert.ok(isWanted(warning.name), 'its switch is off');
    assert.ok(!warning.isCancelled && all.every((town) => warning.towns.includes(town)), 'it is not true');
    assert.ok(
      all.some((town) => !hasHeardOf(warning, town, isRaised)),
      'it was said before',
    );
    heard.warnings.push(...all.map((town) => ({ warning, town, isRaised })));
  }

  const hasHeardOf = (warning, town, isRaised) =>
    heard.warnings.some(
      (each) => each.warning === warning && each.town === town && each.isRaised >= isRaised,
    );

  const heardAt = (town, { kind }) =>
    heard.hazards.filter((each) => each.town === town && each.kind === kind);

  /** Whether a separate spell must still wait for the 6 hours. */
  const mustWait = (hazard, town, now) =>
    !heardAt(town, hazard).some((each) => isNear(each, hazard.reach ?? hazard)) &&
    heardAt(town, hazard).some((each) => now < each.at + 6 * HOUR && !isWorse(hazard, each));

  function hearHazards(body, town, at) {
    const hazards = hazardsIn(body, at);
    assert.ok(hazards.length > 0, 'it tells nothing');
    for (const hazard of hazards) {
      assert.ok(isWanted(hazard.kind), 'its switch is off');
      const isRepeat = heardAt(town, hazard).some((each) => isNear(each, hazard) && !isWorse(hazard, each));
      assert.ok(!isRepeat, 'it was said before');
      assert.ok(!mustWait(hazard, town, at), 'it came within 6 hours of the last');
    }
    heard.hazards.push(...hazards.map((hazard) => ({ ...hazard, town, at })));
  }

  function isStoodInFor(hazard, town, now) {
    const start = Math.max(hazard.start, now);
    return world.warnings.some((warning) => {
      const covered = Math.max(0, Math.min(hazard.end, warning.end) - Math.max(start, warning.start));
      return (
        /Tornado|Thunderstorm/.test(warning.name) &&
        warning.end > hazard.start &&
        hasHeardOf(warning, town, false) &&
        hazard.end - start - covered <= HOUR
      );
    });
  }

  /** Each thing that this phone should hear of now, by name, with how long that may take. */
  function owedAt(town, now) {
    const warnings = world.warnings
      .filter(
        ({ towns, end, isCancelled, name }) =>
          towns.includes(town) && now < end && !isCancelled && isWanted(name),
      )
      .filter((warning) => !hasHeardOf(warning, town, warning.isRaised))
      .map(({ name, serial }) => [`${name} ${serial} at ${town}`, ONE_CHECK.warning]);
    const hazards = world.hazards
      .filter((each) => each.town === town && !each.isHidden && isWanted(each.kind))
      .filter(({ start, end }) => start < now + 6 * HOUR && now < end)
      .filter(
        (hazard) =>
          !heardAt(town, hazard).some((each) => isNear(each, hazard.reach) && !isWorse(hazard, each)),
      )
      .filter((hazard) => !mustWait(hazard, town, now) && !isStoodInFor(hazard, town, now))
      .map(({ kind, serial }) => [`${kind} ${serial} at ${town}`, ONE_CHECK.hazard]);
    return [...warnings, ...hazards];
  }

  return {
    heard,

    hear({ title, body }, at) {
      const towns = title.split(' · ')[1].match(/Denver|Aurora|Tulsa|Chicago/g);
      try {
        assert.ok(
          towns.every((town) => watchedTowns().includes(town)),
          'its bell is off',
        );
        if (body.includes('Take care')) hearWarning(title, body, towns);
        else hearHazards(body.replaceAll('\u00a0', ' '), towns[0], at);
      } catch (error) {
        assert.fail(
          `${person.name} was sent "${title}: ${body}" at ${new Date(at).toISOString()}, but ${error.message}`,
        );
      }
    },

    /** For a span in which nothing changed in the world. Only time with FCM working counts against the product. */
    judge(from, to) {
      const owedBy = (time) => new Map(watchedTowns().flatMap((town) => owedAt(town, time)));
      const [before, after] = [owedBy(from), owedBy(to)];
      const span = world.isFcmDown || !person.allowsPushes ? 0 : to - from;
      owedFor = new Map(
        [...after].map(([name, limit]) => {
          const waited = before.has(name) && span > 0 ? (owedFor.get(name) ?? 0) + span : 0;
          assert.ok(
            waited <= limit,
            `${person.name} was not told of ${name} by ${new Date(to).toISOString()}`,
          );
          return [name, waited];
        }),
      );
    },
  };
}
