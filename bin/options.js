import { accessSync, constants, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

// `npm start` reads the options before it has installed anything, so this file uses no package.

export const PROVIDERS = [
  'forecast',
  'geocoding',
  'air-quality',
  'airnow',
  'gemini',
  'radar',
  'nws',
  'nws-points',
  'eccc',
];

export const HELP = `Usage: ai-weather local [options]   the app and its server on this computer, with stand-ins for Apple
       ai-weather serve             the production server and its jobs, set up through environment variables
       ai-weather worker            the jobs alone, with the same settings
       ai-weather --help | --version

Options of local (and of npm start --):
  --port N        the port on 127.0.0.1; 0 picks a free one (default 4310)
  --data DIR      the folder that keeps the data (default .data)
  --offline       contact nothing beyond loopback, and show sample weather
  --replay PROVIDER=FILE[@STATUS]
                  serve FILE as that provider's reply; repeatable. Implies --offline and
                  leaves --data untouched. PROVIDER: ${PROVIDERS.join(', ')}.
                  For radar, FILE is a folder of frames with an event.json
  --now INSTANT   start a replay's clocks here, such as 2026-10-02T22:00Z`;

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

/**
 * Throws an error with one clear line for anything that it cannot use.
 * @param {string[]} args
 * @param {string} cwd
 * @returns {{ command: 'help' | 'version' | 'serve' | 'worker' } | { command: 'local', options: LocalOptions }}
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
    },
  });
  if (values.help) return { command: 'help' };
  if (values.version) return { command: 'version' };

  const [command, extra] = positionals;
  if (command !== 'local' && command !== 'serve' && command !== 'worker')
    throw new Error('Give a command, local, serve or worker; see --help');
  if (extra !== undefined) throw new Error(`Unexpected argument "${extra}"; see --help`);
  if (command !== 'local') {
    const [option] = Object.keys(values);
    if (option)
      throw new Error(
        `--${option} is an option of local; ${command} takes its settings from the environment`,
      );
    return { command };
  }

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
