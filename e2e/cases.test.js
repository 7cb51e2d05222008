// The constructed provider replies in ../shared/cases, each through the real adapter.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { tilesOf } from '../src/services/weather/dayTiles.js';
import { dayFigures, describeDay } from '../src/services/weather/dayWords.js';
import { dayDetail } from '../src/services/weather/outlook/dayDetail.js';
import { outlookOf } from '../src/services/weather/outlook/outlook.js';
import { judge } from '../src/services/weather/plans/judge.js';
import { reasonOf } from '../src/services/weather/plans/words.js';
import { readerOf } from '../src/services/weather/reader.js';
import { offerOf } from '../src/services/weather/statements/offer.js';
import { describeTemperatures } from '../src/services/weather/temperatureLine.js';
import { formatClock } from '../src/services/weather/time.js';
import { formatPrecip, formatSnow } from '../src/services/weather/units.js';
import { homeOf, IMPERIAL, METRIC, ownText } from './support/home.js';
import { RIDE } from './support/plans.js';
import { needsRecordings, recordingPath } from './support/programs.js';
import { startServer } from './support/server.js';

const read = (name) =>
  readFileSync(recordingPath(name.includes('/') ? `${name}.json` : `../cases/${name}.json`), 'utf8');

/** A pattern for each part of Home that the case is about. The one in `not` must match no wording of the briefing. */
const CASES = {
  'snow-falling-vs-starts': { rain: /^Snow starts in 38 min/, top: /^overcast/, briefing: /from 12:38/ },
  'thunder-now-vs-starts': {
    rain: /^Rain starts in 46 min · With thunder/,
    briefing: /from 15:46/,
    storm: /from 15:46/,
  },
  'wet-slot-dry-code': { top: /^rain/, rain: /^Rain for the next 60 min/ },
  'chance-84-dry-code': { rain: /^Showers possible · 84% chance/ },
  'today-rain-over': { days: /^clear 0;/ },
  'ski-weekend': {
    days: /; clear 20; heavySnow 95 8 cm snow; heavySnow 95 13 cm snow; clear 0 Gusts 105 km\/h;/,
    briefing: /21 cm.* on Friday night.*105 km\/h.* on Sunday/,
  },
  'day-one-snow-hour': { days: /^[^;]*; rain 95 22 mm rain;/ },
  'heavy-snow-now': { preferences: IMPERIAL, hour: /^0.7 in$/, briefing: /0.7 in.* an hour.*total of 8 in/ },
  'snow-at-11C': { rain: /Next rain/, not: /snow/i },
  'falling-day': { briefing: /9° now.* 0° by 19:00/, not: /17°/ },
  'frost-clear-minus3': { top: /Tonight −3°/, briefing: /frost/i },
  'frost-ground-plus1': { briefing: /Frost is possible/ },
  'frost-then-rain': { briefing: /frost.*rain/i },
  'frost-refreeze': { briefing: /ice on wet roads|wet roads can turn to ice/i, not: /scrape/ },
  'run-cold-dawn-0545': { briefing: /2° that feels like −4°/ },
  'run-wet-dawn-2030': { briefing: /6°, with light rain from 05:00 to 08:00 tomorrow and gusts of 48 km\/h/ },
  'commute-two-spells-0700': { briefing: /8 mm.*from 17:00 to 19:00|from 17:00 to 19:00.*8 mm/ },
  'dry-thunder': { briefing: /could form.*with little rain/, storm: /could form.*with little rain/ },
  'vancouver-permanent-dst': { clocks: /^12:00 17:29$/, rain: /Next rain about 16:00/ },
  'airnow-740': { airnow: true, briefing: /hazardous.*stay indoors/i },
  'airnow-110': { airnow: true, briefing: /sensitive groups/, not: /walk|pleasant|best time|to be outside/ },
  'forecast/oklahoma-evening': { now: '2023-09-13T02:00Z', top: /^\w+ 19 .*Tonight 15°/ },
  'forecast/new-york-heat': { top: /^\w+ 28 .*High 40°/, briefing: /dangerous/ },

  'steady-drizzle': { rain: /^Drizzle for at least the next 2 hours · Ends about 22:00$/, top: /^drizzle/ },
  'rain-eases-to-drizzle': {
    rain: /Eases to drizzle about 11:00 · Ends about 20:00$/,
    wetHours: /^(wet ){10}dry/,
  },
  'rounded-quarters': { rainAnHour: /^0.3 mm$/, tiles: /^Rain 3.5 mm more \| 0.1 mm fell earlier today/ },
  'gust-later-this-hour': { briefing: /gusts to 96 km\/h from 15:45/, not: /now/ },
  'two-storms': { briefing: /from 11:05 .* Worse comes later: .*hail.* from 17:00 to 19:00/ },
  'thunder-just-past': { rain: /^Rain starts in 47 min · Thunder nearby now/, briefing: /thunder nearby/ },
  'two-night-hours': {
    date: '2027-05-15',
    day: /^Thunderstorm until 01:00, and again from 23:00$/,
    note: /until 01:00, and again from 23:00/,
  },
  'night-rain-on-sunday': {
    weekly: /[Rr]ain on Saturday from 14:00 to 17:00\. .*Sunday (looks|should stay) dry/,
  },
  'evening-thunder': { briefing: /^(Expect t|T)hunderstorms from 19:00 to 21:00/, goodNews: /^$/ },
  'bus-stop-cold': { briefing: /^The cold is dangerous now: it feels like −37°/ },
  'snow-that-fell': {
    now: '2027-01-06T21:30Z',
    tiles: /^Snow 15 cm \| Fell earlier today;/,
    note: /15 cm of snow has fallen/,
    briefing: /to midnight on Friday, .* 18 cm of snow has fallen since/,
  },
  'midnight-sun-frost': { not: /night sky|stars|dark/ },
  'wedding-30-percent': {
    plan: { activity: 'event', date: '2027-01-14', from: '14:00', to: '20:00' },
    verdict: /^mixed: (Rain|Showers) possible .*30%.* No move$/,
  },
};

describe('shared cases', needsRecordings, () => {
  for (const [
    name,
    { airnow, now: given, preferences = METRIC, not, date, plan, ...expected },
  ] of Object.entries(CASES)) {
    test(name, async (t) => {
      const body = read(airnow ? 'plain' : name);
      const reply = JSON.parse(body);
      const now = given
        ? Date.parse(given)
        : Date.parse(`${reply.current.time}Z`) - reply.utc_offset_seconds * 1000;
      const { signIn, standIn } = await startServer(t, { now });
      standIn.set('forecast', { body });
      standIn.set('air-quality', { status: 500 });
      if (airnow) standIn.set('airnow', { body: read(name) });
      const user = await signIn();
      const outlook = outlookOf(
        (await user.call('GET', `/v1/places/${(await user.addPlace()).id}/forecast`)).body,
        now,
      );

      const home = homeOf(outlook, preferences);
      const reader = readerOf({ outlook, preferences });
      const day = dayDetail(outlook, date ?? home.days[0].date);
      const judged = plan && judge(outlook, { ...RIDE, ...plan });
      for (const rewording of [0, 1, 2]) {
        const parts = {
          top: `${home.present.condition} ${Math.round(home.present.temp)} ${describeTemperatures(outlook, preferences)}`,
          rain: home.rain,
          briefing: ownText(home.offers.briefing, preferences, rewording),
          storm: ownText(home.offers.storm, preferences, rewording),
          goodNews: home.offers.briefing.statements
            .flatMap(({ id, statement }) => (statement.tone === 'good' ? id : []))
            .join(),
          weekly: ownText(offerOf('weekly', outlook), preferences, rewording),
          note: ownText(offerOf('day', outlook, { date: day.date }), preferences, rewording),
          day: describeDay(day, reader),
          tiles: tilesOf(day, reader)
            .map(({ title, figure, lines }) => [`${title} ${figure}`, ...lines].filter(Boolean).join(' | '))
            .join('; '),
          verdict:
            judged &&
            `${judged.verdict.level}: ${reasonOf(judged.verdict, reader)} ${judged.better ? 'Move' : 'No move'}`,
          wetHours: home.hours.map(({ rain }) => (rain ? 'wet' : 'dry')).join(' '),
          rainAnHour: formatPrecip(home.hours[2].rain, preferences),
          hour: formatSnow(home.hours[1].snow, preferences),
          days: home.days
            .map((day) => [day.condition, day.chance, ...dayFigures(day, preferences)].join(' '))
            .join('; '),
          clocks: [now, home.days[0].sunset].map((time) => formatClock(time, outlook.zone, false)).join(' '),
        };
        for (const [part, pattern] of Object.entries(expected)) assert.match(parts[part], pattern);
        if (not) assert.doesNotMatch(parts.briefing, not);
      }
    });
  }

  test('geo-same-name', async (t) => {
    const { signIn, standIn } = await startServer(t);
    standIn.set('geocoding', { body: read('geo-same-name') });
    const { results } = (await (await signIn()).call('POST', '/v1/search', { query: 'Ahornau' })).body;
    assert.equal(new Set(results.map(({ county }) => county)).size, 3);
    assert.deepEqual(
      results.map(({ elevation }) => elevation),
      [null, null, 1920],
    );
  });
});
