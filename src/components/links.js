import { Linking } from 'react-native';

const LINKS = {
  terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  openMeteo: 'https://open-meteo.com/',
  licence: 'https://creativecommons.org/licenses/by/4.0/',
  geoNames: 'https://www.geonames.org/',
  cams: 'https://atmosphere.copernicus.eu/',
  airNow: 'https://www.airnow.gov/',
};

/** @typedef {keyof typeof LINKS} LinkName */

/** @param {LinkName} name */
export const openLink = (name) => Linking.openURL(LINKS[name]);
