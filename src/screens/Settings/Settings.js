/** @import { LinkName } from '../../components/links' */
/** @import { Preferences } from '../../services/weather/types.js' */
/** @import { ScreenProps } from '../routes' */
import { useEffect } from 'react';
import { Banner } from '../../components/Banner';
import { openLink } from '../../components/links';
import { Overlays } from '../../components/Paper';
import { PrivacyStatement } from '../../components/Privacy';
import { Header, Screen, ScreenScroll } from '../../components/Screen';
import { describeSubscription } from '../../services/account/plans';
import {
  clearPurchaseMessage,
  manageSubscription,
  restorePurchases,
  usePurchase,
} from '../../services/account/purchases';
import { signOut } from '../../services/account/signIn';
import { changeSettings, useAccount, usePreferences } from '../../services/account/useAccount';
import { phoneOffset } from '../../services/device/locale';
import { WIND_UNITS } from '../../services/weather/units.js';
import { DeleteAccount } from './DeleteAccount';
import { Choice, Item, Section } from './parts';

/** @type {[Preferences['units'], string][]} */
const TEMPERATURES = [
  ['metric', '°C'],
  ['imperial', '°F'],
];

const WINDS = /** @type {[Preferences['windUnit'], string][]} */ (
  Object.entries(WIND_UNITS).map(([unit, { label }]) => [unit, label])
);

/** @type {[LinkName, string, string][]} */
const CREDITS = [
  ['openMeteo', 'Open-Meteo.com', 'Forecasts, converted and summarised by this app'],
  ['geoNames', 'GeoNames', 'Place names'],
  ['cams', 'Copernicus CAMS', 'Modelled air quality'],
  ['airNow', 'AirNow', 'Preliminary US air quality, from its reporting agencies'],
  ['licence', 'CC BY 4.0', 'The licence of the forecasts and place names'],
];

function Subscription() {
  const entitlement = useAccount().account?.entitlement;
  const { phase, message } = usePurchase();
  const { status, detail } = entitlement
    ? describeSubscription(entitlement, phoneOffset(entitlement.expiresAt ?? entitlement.checkedAt))
    : { status: 'Not confirmed', detail: null };
  useEffect(() => {
    clearPurchaseMessage();
    return clearPurchaseMessage;
  }, []);

  return (
    <Section title="Subscription">
      <Item label={status} text={detail} />
      <Item label="Manage subscription" onPress={manageSubscription} />
      <Item
        label={phase === 'confirming' ? 'Confirming purchase' : 'Restore purchases'}
        onPress={restorePurchases}
        disabled={phase !== 'idle'}
      />
      {message && <Banner message={message} />}
    </Section>
  );
}

/** @param {ScreenProps} props */
export function Settings({ navigation }) {
  const preferences = usePreferences();
  return (
    <Overlays>
      <Screen>
        <Header title="Settings" onBack={navigation.goBack} />
        <ScreenScroll>
          <Section title="Units">
            <Choice
              label="Temperature"
              value={preferences.units}
              options={TEMPERATURES}
              onChange={(units) => changeSettings({ units })}
            />
            <Choice
              label="Wind"
              value={preferences.windUnit}
              options={WINDS}
              onChange={(windUnit) => changeSettings({ windUnit })}
            />
          </Section>
          <Subscription />
          <Section title="Account">
            <Item label="Sign out" onPress={signOut} />
            <DeleteAccount />
          </Section>
          <Section title="Privacy" padded>
            <PrivacyStatement />
          </Section>
          <Section title="Credits">
            {CREDITS.map(([link, label, text]) => (
              <Item key={link} role="link" label={label} text={text} onPress={() => openLink(link)} />
            ))}
          </Section>
        </ScreenScroll>
      </Screen>
    </Overlays>
  );
}
