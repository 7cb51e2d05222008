// All that works on pixels. It runs in processes of its own, so that no request waits for it.
import { constants, setPriority } from 'node:os';

export { downloadSheet } from './download.js';
export { drawForecast, drawSheet } from './drawing.js';
export { nowcastOfKept } from './keptSheets.js';
export { drawNames, drawOutlines } from './outlines.js';
export { seriesInRegion } from './regions.js';
export { valueInSheet } from './sheets.js';

// On a busy machine, requests come first.
setPriority(constants.priority.PRIORITY_LOW);
