// All that works on pixels. It runs in a process of its own, so that no request waits for it.
import { constants, setPriority } from 'node:os';

export { downloadScan } from './download.js';
export { drawForecast, drawScan } from './drawing.js';
export { drawLand, drawNames, drawOutlines } from './outlines.js';
export { nowcastRegion, seriesInRegion } from './regions.js';
export { valueInScan } from './scans.js';

// On a busy machine, requests come first.
setPriority(constants.priority.PRIORITY_LOW);
