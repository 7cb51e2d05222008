// The phones' own files, over a stand-in for the library that they call.
import * as android from '../../src/services/device/store.android';
import * as iphone from '../../src/services/device/store.ios';
import { isAndroid } from './phone';

/** @type {typeof iphone.store} */
export const store = isAndroid ? android.store : iphone.store;
