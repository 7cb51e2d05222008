// All that works on pixels. It runs in threads of its own, so that no request waits for it.
export { drawForecast, drawSheet } from './drawing.js';
export { drawNames, drawOutlines } from './outlines.js';
export { nowcastRegion, seriesInRegion } from './regions.js';
export { readSheet, valueInSheet } from './sheets.js';
