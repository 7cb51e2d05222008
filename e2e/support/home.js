import { daysOf, nightOf } from '../../src/services/weather/outlook/days.js';
import { hoursOf } from '../../src/services/weather/outlook/hours.js';
import { stormRisk } from '../../src/services/weather/outlook/storm.js';
import { rainLine } from '../../src/services/weather/rainLine.js';
import { compose } from '../../src/services/weather/statements/compose.js';
import { offerOf } from '../../src/services/weather/statements/offer.js';
import { textOf } from '../../src/services/weather/statements/words.js';

export const METRIC = { units: 'metric', windUnit: 'kmh', hour12: false };
export const IMPERIAL = { units: 'imperial', windUnit: 'mph', hour12: true };

/** With plain spaces, for matching. */
export const ownText = (offer, preferences = METRIC, rewording) =>
  textOf(compose(offer, rewording), offer, preferences).replaceAll('\u00a0', ' ');

/** What each part of Home is drawn from. */
export function homeOf(outlook, preferences = METRIC) {
  const offers = { briefing: offerOf('briefing', outlook), storm: offerOf('storm', outlook) };
  const { state, headline, details } = rainLine(outlook, preferences.hour12);
  return {
    present: outlook.present,
    rainState: state,
    rain: [headline, ...details].join(' · '),
    hours: hoursOf(outlook, 24),
    days: daysOf(outlook),
    night: nightOf(outlook),
    risk: stormRisk(outlook),
    offers,
    offered: offers.briefing.statements.map(({ id }) => id),
    briefing: ownText(offers.briefing, preferences),
    storm: ownText(offers.storm, preferences),
  };
}
