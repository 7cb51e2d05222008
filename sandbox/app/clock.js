import { replay } from './replay';

/** @type {typeof import('../../src/services/device/clock').now} */
export const now = () => Date.now() + (replay?.clockOffset ?? 0);
