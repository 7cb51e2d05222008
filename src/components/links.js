import { Linking } from 'react-native';

const LINKS = {
  openMeteo: 'https://open-meteo.com/',
  licence: 'https://creativecommons.org/licenses/by/4.0/',
  geoNames: 'https://www.geonames.org/',
  cams: 'https://atmosphere.copernicus.eu/',
  airNow: 'https://www.airnow.gov/',
  nws: 'https://www.weather.gov/',
  eccc: 'https://weather.gc.ca/',
  meteoAlarm: 'https://www.meteoalarm.org/',
};

/** @typedef {keyof typeof LINKS} LinkName */

/** @param {LinkName} name */
export const openLink = (name) => Linking.openURL(LINKS[name]);
