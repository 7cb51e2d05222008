import { showSheet } from './sheet';

/** @type {typeof import('../../src/services/device/share').share} */
export const share = (message) => void showSheet('Stand-in for the share sheet', message, ['Close']);
