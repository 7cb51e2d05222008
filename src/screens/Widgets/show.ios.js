import { storeTimelines } from '../../services/device/widgets.ios';
import { layout, timelinesOf } from './iphone';

/** @type {Parameters<typeof import('../../services/widgets/widgets').startWidgets>[1]} */
export const showWidgets = async (entries) => storeTimelines(await timelinesOf(entries), layout);
