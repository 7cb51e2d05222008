import { drawWidgets } from '../../services/device/widgets.android';
import { viewsOf } from './android';

/** @type {typeof import('./show.ios').showWidgets} */
export const showWidgets = async (entries) => drawWidgets(viewsOf(entries));
