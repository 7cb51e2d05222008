import * as android from '../../src/services/device/appleSignIn.android';
import * as iphone from '../../src/services/device/appleSignIn.ios';
import { isAndroid } from './phone';

/** @type {typeof iphone.appleSignIn} */
export const appleSignIn = isAndroid ? android.appleSignIn : iphone.appleSignIn;
