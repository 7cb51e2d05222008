// Tiles are fetched here, because collecting their garbage in the server's own process would hold up requests.
import { ProviderError } from '../../errors.js';
import { createClient } from '../../providers/http.js';
import { readScan } from './scans.js';

let serverTime = 0;

/** @type {ReturnType<typeof createClient> | undefined} */
let client;

/**
 * A failure is given back as data, since an error loses its class on the way between processes.
 * @param {{ url: string, format: Parameters<typeof readScan>[0]['format'], timeout: number, now: number }} task
 * @returns {Promise<{ scan: Uint8Array } | { failure: string, status?: number }>}
 */
export async function downloadScan({ url, format, timeout, now }) {
  serverTime = now;
  client ??= createClient({ provider: 'tile', timeout, clock: () => serverTime });
  try {
    const { status, bytes } = await client.send(url);
    if (status !== 200) return { failure: `HTTP ${status}`, status };
    const scan = readScan({ format, png: bytes });
    return scan ? { scan } : { failure: 'a tile is corrupt, of the wrong size or not of weather' };
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    return { failure: error.message, status: error.status };
  }
}
