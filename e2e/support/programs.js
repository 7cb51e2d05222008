import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

const onPath = (...names) =>
  names.flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)));

// Debian keeps PostgreSQL's server programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const debianInitdb = existsSync(DEBIAN)
  ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin/initdb'))
  : [];

export const initdb = [...debianInitdb, ...onPath('initdb')].find(existsSync);
// The shell has no windows to draw, which saves a third of a browser test's work.
export const chromium =
  process.env.CHROMIUM ??
  onPath('chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome').find(existsSync);

const recordings = join(root, '../shared/recordings');
export const recordingPath = (name) => join(recordings, name);
export const recording = (name) => readFileSync(recordingPath(name), 'utf8');

export const needsPostgres = { skip: !initdb && 'PostgreSQL is not installed' };
export const needsChromium = { skip: !chromium && 'Chromium is not installed' };
export const needsRecordings = { skip: !existsSync(recordings) && 'the recordings folder is absent' };
export const needsAll = (...needs) => ({ skip: needs.find(({ skip }) => skip)?.skip ?? false });

export const radarEventPath = (name) => recordingPath(`../radar/${name}`);
