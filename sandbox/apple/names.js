export const BUNDLE_ID = 'com.aiweatherforecast.app';
export const SERVICES_ID = 'com.aiweatherforecast.web';
export const APP_APPLE_ID = 1;
/** Not Apple's, so that a production server turns a stand-in token away at a glance. */
export const ISSUER = 'https://stand-in.invalid';
export const TEAM_ID = 'STANDINTEAM';
export const STORE_ISSUER_ID = 'stand-in-store-issuer';
/** The person at the stand-in sheets, and the name of their store account. */
export const DEFAULT_SUBJECT = '000001.standin.0001';
