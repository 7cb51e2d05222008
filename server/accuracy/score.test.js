import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { FOLDER, trialsIn } from '../../bench/accuracy.js';
import { priceOf } from '../../e2e/support/billing.js';
import { CLI, launch } from '../../e2e/support/processes.js';
import { needsRecordings, recording } from '../../e2e/support/server.js';
import { DAY, HOUR } from '../../src/services/weather/time.js';
import { temperaturesSchema } from '../providers/otherModels.js';
import { readRuns } from '../providers/pastWeather.js';
import { rowsOf } from './score.js';
import { scoresOf } from './scores.js';

const truthAt = (time) => 10 + 5 * Math.cos((2 * Math.PI * (time - 21 * HOUR)) / DAY);
const hoursFrom = (from, to) => Array.from({ length: (to - from) / HOUR }, (_, hour) => from + hour * HOUR);

/** The local model is 2° too warm, and the others 1° too cold. */
const BIAS = { best_match: 2, ecmwf_ifs025: -1, ecmwf_aifs025_single: -1, icon_seamless: -1 };

/** The previous-runs API as in its recording, and the archive as in akrherz/iem, pylib/iemweb/request/asos.py. */
async function startArchives(t) {
  const asked = [];
  const server = createServer((request, response) => {
    const { pathname, searchParams: query } = new URL(request.url, 'http://127.0.0.1');
    if (pathname === '/observations') {
      const times =
        query.get('station') === 'KORD'
          ? hoursFrom(...['sts', 'ets'].map((name) => Date.parse(query.get(name))))
          : [];
      const lineOf = (time, index) =>
        `ORD,${new Date(time).toISOString().slice(0, 16).replace('T', ' ')},-87.9319,41.9602,${index % 24 === 3 ? 'M' : truthAt(time).toFixed(2)}`;
      return response.end(['station,valid,lon,lat,tmpc', ...times.map(lineOf), ''].join('\n'));
    }
    const times = hoursFrom(Date.parse(query.get('start_date')), Date.parse(query.get('end_date')) + DAY);
    asked.push(new URLSearchParams([...query, ['forecast_days', times.length / 24]]));
    const columns = query
      .get('models')
      .split(',')
      .flatMap((model) =>
        query
          .get('hourly')
          .split(',')
          .map((name) => [`${name}_${model}`, times.map((time) => truthAt(time) + BIAS[model])]),
      );
    const time = times.map((each) => new Date(each).toISOString().slice(0, 16));
    response.end(JSON.stringify({ utc_offset_seconds: 0, hourly: { time, ...Object.fromEntries(columns) } }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const url = `http://127.0.0.1:${server.address().port}`;
  const env = {
    PREVIOUS_RUNS_URL: `${url}/runs`,
    OBSERVATIONS_URL: `${url}/observations`,
    OPEN_METEO_API_KEY: 'secret-key',
  };
  return { asked, score: (...args) => launch([CLI, 'score', ...args], { env }) };
}

test('the command states its calls, shows progress, scores each station and names one that it cannot', async (t) => {
  const { asked, score } = await startArchives(t);
  const { code, output } = await score(
    '--stations',
    'kord, XXXX',
    '--from',
    '2026/2/1',
    '--to',
    '2026-05-31',
  );
  const [price, ...lines] = output().trim().split('\n');
  const billed = asked.reduce((sum, query) => sum + priceOf(query), 0);
  assert.equal(
    price,
    `This takes up to ${Math.ceil(2 * billed)} billed calls to Open-Meteo's previous-runs API.`,
  );
  assert.deepEqual(lines.slice(0, 2), [
    '1 of 2, KORD: 1680 highs and lows',
    '2 of 2, XXXX is left out. observations: none for this station and these dates',
  ]);
  assert.match(
    output(),
    /\| All \| 1680 \| 2\.00 \| 0\.[23]\d \| (8\d|90)% \|.*\| Day 7 \| 240 \|.*\| KORD \|/s,
  );
  assert.deepEqual([code, asked[0].get('apikey'), output().includes('secret-key')], [1, 'secret-key', false]);
});

test('options that cannot be used are named before any call', async (t) => {
  const { asked, score } = await startArchives(t);
  for (const [args, message] of [
    [['--from', '2026-01-01', '--to', '2026-01-02'], /--stations takes/],
    [['--stations', 'Chicago', '--from', '2026-01-01', '--to', '2026-01-02'], /not "CHICAGO"/],
    [['--stations', 'KORD', '--from', '2026-02-30', '--to', '2026-03-02'], /--from takes a date/],
    [['--stations', 'KORD', '--from', '2026-02-03', '--to', '2026-01-02'], /after --to/],
    [['--stations', 'KORD', '--from', '2026-02-03', '--to', '2999-01-02'], /day that is over/],
    [['--port', '1'], /option of local/],
  ]) {
    const { code, output } = await score(...args);
    assert.deepEqual([code, message.test(output())], [1, true], output());
  }
  assert.deepEqual(asked, []);
});

test("a recorded reply gives each lead's high and low of the station's own day", needsRecordings, () => {
  // The recording has no best_match, so GFS plays it.
  const text = recording('models/incheon-previous-runs.json').replaceAll('gfs_seamless', 'best_match');
  const { hourly } = JSON.parse(text);
  const start = Date.parse('2026-06-09T15:00Z');
  const series = hoursFrom(start, start + DAY + 10 * HOUR).map((time, hour) => [time, hour]);
  const rows = rowsOf(
    'RKSI',
    { point: { lat: 37.47, lon: 126.45 }, series },
    readRuns(temperaturesSchema.parse(JSON.parse(text))),
  );
  const highOf = (model) => Math.max(...hourly[`temperature_2m_previous_day3_${model}`].slice(0, 24));
  assert.equal(rows.length, 14);
  assert.deepEqual(
    rows.find(({ lead, end }) => lead === 3 && end === 'high'),
    {
      ...{ station: 'RKSI', date: '2026-06-10', lead: 3, end: 'high', observed: 23 },
      said: { local: highOf('best_match'), ecmwf: highOf('ecmwf_ifs025') },
    },
  );
});

test(
  'on real forecasts the blend gains a fifth, and its ranges hold about 8 in 10',
  { skip: !existsSync(FOLDER) },
  () => {
    const [airports, seasons] = ['airports.csv', 'us-seasons.csv'].map((file) => scoresOf(trialsIn(file)));
    assert.deepEqual([airports.count, airports.alone.error.toFixed(2)], [1442, '1.66']);
    assert.ok(airports.ours.error <= 1.28 && airports.ours.width <= 4.4);
    for (const { inside } of [airports.ours, seasons.alone])
      assert.ok(inside >= 0.75 && inside <= 0.85, String(inside));
  },
);
