// Each entry of the widgets against Home at that instant, and against the provider's own reply, over seeded forecasts.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursOf } from '../src/services/weather/outlook/hours.js';
import { outlookOf } from '../src/services/weather/outlook/outlook.js';
import { judge } from '../src/services/weather/plans/judge.js';
import { reasonOf } from '../src/services/weather/plans/words.js';
import { describeSky } from '../src/services/weather/present.js';
import { rainLine } from '../src/services/weather/rainLine.js';
import { readerOf } from '../src/services/weather/reader.js';
import { describeTemperatures } from '../src/services/weather/temperatureLine.js';
import { floorTo, formatClock, HOUR, MINUTE } from '../src/services/weather/time.js';
import { formatTemp } from '../src/services/weather/units.js';
import { describeWarning } from '../src/services/weather/warnings.js';
import { eachForecast, FORECASTS } from './support/eachForecast.js';
import { METRIC } from './support/home.js';
import { seriesOf } from './support/radar.js';
import { entriesFor, entryAt } from './support/widgets.js';

const undated = (text) => text.replace(/\b(tomorrow|Mon|Tue|Wed|Thu|Fri|Sat|Sun)\b/g, 'next day');

/** `time` is when Home is looked at, which need not be when the entry began. */
function compare({ weather: { story, figures }, plan: shown }, outlook, plan) {
  const reader = readerOf({ outlook, preferences: METRIC });
  const { present, warnings, now, zone } = outlook;
  assert.deepEqual(
    [figures.temp, figures.sky, figures.isDay],
    [formatTemp(present.temp, METRIC), describeSky(present), present.isDay],
  );
  const hours = hoursOf(outlook, 7).filter(({ start }) => start >= floorTo(now, HOUR) + HOUR);
  assert.deepEqual(
    figures.hours.slice(0, hours.length).map(({ temp, condition }) => [temp, condition]),
    hours.map(({ temp, condition }) => [formatTemp(temp, METRIC), condition]),
  );

  const judged = judge(outlook, plan);
  assert.equal(shown.verdict?.level, judged?.verdict.level, 'the verdict');

  assert.equal(story?.warning?.id, warnings[0]?.id, 'the warning');
  if (story?.warning)
    return assert.equal(undated(story.title), undated(describeWarning(warnings[0], reader)));
  const words = `${story?.title} / ${story?.detail}`;
  assert.doesNotMatch(words, /\d+ (min|h)|next \d|tomorrow|NaN|null/, 'no countdown');
  const { state, headline, details } = rainLine(outlook, false);
  const [, name, minutes] = /^(.*?) (?:for |starts in (\d+) min)/.exec(headline) ?? [];
  if (state === 'now') assert.match(story.title, new RegExp(`^${name} (until|for now)`));
  // Home's second detail is rain that is sure, which the widget may lead with.
  if (state === 'possible')
    assert.match(
      words,
      details.length > 1 ? /rain|snow|drizzle|showers|storm/i : /possible|could form|thunder/i,
    );
  if (state === 'dry') assert.ok(story?.kind !== 'wet' || / from /.test(story.title), words);
  return {
    state,
    name,
    start: formatClock(floorTo(now, MINUTE) + minutes * MINUTE, zone, false),
    judged,
    reader,
  };
}

test('each entry agrees with Home when it begins, and until the next takes over', async () => {
  const seen = new Set();
  await eachForecast(FORECASTS / 15, ({ snapshot, now: fetched, plan, warning, random, oracle }) => {
    const now = floorTo(fetched, MINUTE);
    const from = Math.round(random.between(0, 50));
    const series = random() < 0.3 ? seriesOf(from, from + 25, { time: now - 5 * MINUTE }) : null;
    const warnings =
      random() < 0.2
        ? [{ ...warning, start: floorTo(warning.start, MINUTE), end: floorTo(warning.end, MINUTE) }]
        : [];
    const entries = entriesFor({ snapshot, series, warnings, plans: [plan], now });
    const homeAt = (time) => outlookOf(snapshot, time, series, warnings);

    for (const entry of entries.filter(({ weather }) => weather.figures)) {
      const { story, figures } = entry.weather;
      const home = homeAt(entry.time);
      assert.deepEqual(figures.highAndLow, describeTemperatures(home, METRIC).split(' · ').slice(1));
      const { state, name, start, judged, reader } = compare(entry, home, plan) ?? {};
      seen.add(state).add(story?.kind);
      if (state === 'soon')
        assert.ok(story.title.replace('midnight', '00:00').startsWith(`${name} from ${start}`), story.title);
      if (judged) assert.equal(undated(entry.plan.verdict.reason), undated(reasonOf(judged.verdict, reader)));
      if (!series && /^Dry until/.test(story?.detail || story?.title))
        assert.ok(
          !oracle.minutes(entry.time, floorTo(entry.time, HOUR) + 12 * HOUR).some(oracle.isSurelyWet),
          'dry against the reply',
        );
    }
    for (let count = 0; count < 10; count++) {
      const time = now + Math.floor(random.between(0, 11 * 60)) * MINUTE;
      compare(entryAt(entries, time), homeAt(time), plan);
    }
  });
  for (const each of ['now', 'soon', 'possible', 'dry', 'unknown', 'warning', 'wet', 'hazard', 'calm'])
    assert.ok(seen.has(each), each);
});
