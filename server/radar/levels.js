// A radar pixel is one byte: 0 for no echo, and else its reflectivity in dBZ plus 32.
import { WET_DBZ } from '../../src/services/weather/reflectivity.js';

export const ZERO_DBZ = 32;
export const WET = ZERO_DBZ + WET_DBZ;

/** Anything weaker is stored as no echo. */
export const FAINTEST = ZERO_DBZ + 7;

/** Added to the level of snow. The nowcast itself is given levels without it. */
export const SNOW = 128;
export const NO_COVER = 255;
