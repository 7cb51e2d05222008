import { accessSync, constants, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

// `npm start` reads the options before it has installed anything, so this file uses no package.

export const PROVIDERS = [
  'forecast',
  'models',
  'geocoding',
  'air-quality',
  'airnow',
  'gemini',
  'radar',
  'nws',
  'nws-points',
  'eccc',
  'meteoalarm',
];

export const HELP = `Usage: ai-weather local [options]   the app and its server on this computer, with stand-ins for Apple
       ai-weather serve             the production server and its jobs, set up through environment variables
       ai-weather worker            the jobs alone, with the same settings
       ai-weather score [options]   how well our temperatures did at some airports, from public archives
       ai-weather --help | --version

Options of local (and of npm start --):
  --port N        the port on 127.0.0.1; 0 picks a free one (default 4310)
  --data DIR      the folder that keeps the data (default .data)
  --offline       contact nothing beyond loopback, and show sample weather
  --replay PROVIDER=FILE[@STATUS]
                  serve FILE as that provider's reply; repeatable. Implies --offline and
                  leaves --data untouched. PROVIDER: ${PROVIDERS.join(', ')}.
                  For radar, FILE is a folder of frames with an event.json
  --now INSTANT   start a replay's clocks here, such as 2026-10-02T22:00Z

Options of score, which takes OPEN_METEO_API_KEY from the environment:
  --stations IDS  airports' ICAO codes, such as KORD,EGLL
  --from DATE     the first day, such as 2026-01-01
  --to DATE       the last day`;

const OPTIONS = {
  local: ['port', 'data', 'offline', 'replay', 'now'],
  score: ['stations', 'from', 'to'],
  serve: [],
  worker: [],
};

/** @typedef {{ provider: string, file: string, status: number | null }} ReplayOption */
/** @typedef {{ port: number, data: string, offline: boolean, replays: ReplayOption[], now: number | null }} LocalOptions */

/** @param {string} text @param {string} cwd @returns {ReplayOption} */
function parseReplay(text, cwd) {
  const [, provider, path, status] = /^([^=]*)=(.+?)(?:@(\d+))?$/.exec(text) ?? [];
  if (!path) throw new Error(`--replay takes PROVIDER=FILE[@STATUS], not "${text}"`);
  if (!PROVIDERS.includes(provider))
    throw new Error(`--replay: unknown provider "${provider}"; use ${PROVIDERS.join(', ')}`);
  if (status && !/^[2-5]\d\d$/.test(status))
    throw new Error(`--replay: the status must be from 200 to 599, not ${status}`);
  const file = resolve(cwd, path);
  const found = statSync(file, { throwIfNoEntry: false });
  if (provider === 'radar') {
    if (!found?.isDirectory() || status)
      throw new Error(`--replay: radar takes an event's folder, not ${path}`);
  } else if (!found?.isFile()) throw new Error(`--replay: no such file: ${path}`);
  accessSync(file, constants.R_OK);
  return { provider, file, status: status ? Number(status) : null };
}

/** An instant without an offset would mean another moment on every computer. @param {string} text */
function parseInstant(text) {
  const [, date] =
    /^(\d{4}-\d\d-\d\d)[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/i.exec(text.trim()) ?? [];
  const time = Date.parse(text.trim().toUpperCase().replace(' ', 'T'));
  if (!date || Number.isNaN(time) || !new Date(date).toISOString().startsWith(date)) {
    throw new Error(`--now takes an ISO instant with its offset, such as 2026-10-02T22:00Z, not "${text}"`);
  }
  return time;
}

/** The archive of forecasts starts about here for most models. */
const FIRST_SCORED = '2024-01-01';

/**
 * @param {string} name
 * @param {string} [text]
 */
function parseDate(name, text = '') {
  const [, year, month, day] = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text.trim()) ?? [];
  const date = `${year}-${month?.padStart(2, '0')}-${day?.padStart(2, '0')}`;
  if (!new Date(date).toJSON()?.startsWith(date))
    throw new Error(`--${name} takes a date with its year first, such as 2026-01-31, not "${text}"`);
  return date;
}

/** @param {{ stations?: string[], from?: string, to?: string }} values */
function parseScore(values) {
  const stations = [
    ...new Set(
      String(values.stations ?? '')
        .toUpperCase()
        .match(/[^\s,;]+/g),
    ),
  ];
  const wrong = stations.find((station) => !/^[A-Z\d]{3,4}$/.test(station));
  if (wrong || stations.length === 0)
    throw new Error(`--stations takes ICAO codes, such as KORD,EGLL, not "${wrong ?? ''}"`);
  const [from, to] = [parseDate('from', values.from), parseDate('to', values.to)];
  if (from > to) throw new Error('--from is after --to');
  if (from < FIRST_SCORED)
    throw new Error(`--from is before ${FIRST_SCORED}, when the archive of forecasts begins`);
  if (to >= new Date().toISOString().slice(0, 10)) throw new Error('--to must be a day that is over');
  return { stations, from, to };
}

/**
 * Throws an error with one clear line for anything that it cannot use.
 * @param {string[]} args
 * @param {string} cwd
 * @returns {{ command: 'help' | 'version' | 'serve' | 'worker' } | { command: 'local', options: LocalOptions }
 *   | { command: 'score', options: ReturnType<typeof parseScore> }}
 */
export function parseCommand(args, cwd) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      port: { type: 'string' },
      data: { type: 'string' },
      offline: { type: 'boolean' },
      replay: { type: 'string', multiple: true },
      now: { type: 'string' },
      stations: { type: 'string', multiple: true },
      from: { type: 'string' },
      to: { type: 'string' },
    },
  });
  if (values.help) return { command: 'help' };
  if (values.version) return { command: 'version' };

  const [command, extra] = positionals;
  if (command !== 'local' && command !== 'serve' && command !== 'worker' && command !== 'score')
    throw new Error('Give a command, local, serve, worker or score; see --help');
  if (extra !== undefined) throw new Error(`Unexpected argument "${extra}"; see --help`);
  const stray = Object.keys(values).find((name) => !OPTIONS[command].some((own) => own === name));
  if (stray) {
    const owner = OPTIONS.score.includes(stray) ? 'score' : 'local';
    const hint = OPTIONS[command].length
      ? 'see --help'
      : `${command} takes its settings from the environment`;
    throw new Error(`--${stray} is an option of ${owner}; ${hint}`);
  }
  if (command === 'score') return { command, options: parseScore(values) };
  if (command !== 'local') return { command };

  const { port = '4310', data = '.data', offline = false, replay = [], now } = values;
  if (!/^\d+$/.test(port) || Number(port) > 65_535)
    throw new Error(`--port takes a number from 0 to 65535, not "${port}"`);
  if (!data) throw new Error('--data takes a folder');
  const replays = replay.map((text) => parseReplay(text, cwd));
  const twice = replays.find(
    ({ provider }, index) => replays.findIndex((each) => each.provider === provider) < index,
  );
  if (twice) throw new Error(`--replay names ${twice.provider} twice`);
  const start = now === undefined ? null : parseInstant(now);
  if (start !== null && replays.length === 0)
    throw new Error('--now sets the clock of a replay, so it needs --replay');
  return {
    command,
    options: {
      port: Number(port),
      data: resolve(cwd, data),
      offline: offline || replays.length > 0,
      replays,
      now: start,
    },
  };
}

/** Ends the program with the error's first line. @param {unknown} error @returns {never} */
export function fail(error) {
  const { message, code } = /** @type {NodeJS.ErrnoException} */ (error);
  const [line] = message.split(code?.startsWith('ERR_PARSE_ARGS') ? /\n|\. / : '\n');
  console.error(`ai-weather: ${line}`);
  process.exit(1);
}
