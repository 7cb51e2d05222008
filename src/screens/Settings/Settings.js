/** @import { LinkName } from '../../components/links' */
/** @import { Preferences } from '../../services/weather/types.js' */
import { openLink } from '../../components/links';
import { PrivacyStatement } from '../../components/Privacy';
import { Header, Screen, ScreenScroll } from '../../components/Screen';
import { Toggle } from '../../components/Toggle';
import { DELETION } from '../../services/account/deleteAccount';
import { changeSettings, usePreferences, useUnsentNote } from '../../services/account/settings';
import { useAccount } from '../../services/account/useAccount';
import { usePushPermission } from '../../services/alerts/registration';
import { usePreferenceStore } from '../../services/preferences';
import {
  PRESSURE_UNITS,
  pressureUnitOf,
  RAIN_UNITS,
  rainUnitOf,
  WIND_UNITS,
} from '../../services/weather/units.js';
import { TopicBanners } from '../messages';
import { PushesOffBanner } from '../pushParts';
import { PurchaseStatus } from '../PurchaseStatus';
import { SignOut } from '../SignOut';
import { DeleteAccount } from './DeleteAccount';
import { Note } from './Note';
import { Choice, Item, Row, Section } from '../../components/Section';
import { Subscription } from './Subscription';
import { Widgets } from './Widgets';
import { useGoBack, useNavigator } from '../routes';

/** @type {[Preferences['units'], string][]} */
const TEMPERATURES = [
  ['metric', '°C'],
  ['imperial', '°F'],
];

/**
 * @template {string} Unit
 * @param {Record<Unit, { label: string }>} units
 */
const optionsOf = (units) =>
  /** @type {Unit[]} */ (Object.keys(units)).map(
    (unit) => /** @type {[Unit, string]} */ ([unit, units[unit].label]),
  );

/** @type {[LinkName, string, string][]} */
const CREDITS = [
  ['openMeteo', 'Open-Meteo.com', 'Forecasts, converted and summarised by this app'],
  ['geoNames', 'GeoNames', 'Place names'],
  ['cams', 'Copernicus CAMS', 'Modelled air quality and pollen'],
  ['airNow', 'AirNow', 'Preliminary US air quality, from its reporting agencies'],
  ['nws', 'National Weather Service', 'Official warnings for the US'],
  ['eccc', 'Environment and Climate Change Canada', 'Official warnings for Canada'],
  ['meteoAlarm', 'EUMETNET – MeteoAlarm', 'Official warnings of Europe’s national weather services'],
  ['licence', 'CC BY 4.0', 'The licence of the forecasts and place names'],
];

export function Settings() {
  const navigation = useNavigator();
  const hasPushes = usePushPermission() !== null;
  const goBack = useGoBack();
  const preferences = usePreferences();
  const maySendQuestions = usePreferenceStore((state) => state.maySendQuestions);
  const hasModel = useAccount()?.hasModel;
  return (
    <Screen>
      <Header title="Settings" onBack={goBack} />
      <ScreenScroll>
        <PushesOffBanner />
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
            options={optionsOf(WIND_UNITS)}
            onChange={(windUnit) => changeSettings({ windUnit })}
          />
          <Choice
            label="Rain and snow"
            value={rainUnitOf(preferences)}
            options={optionsOf(RAIN_UNITS)}
            onChange={(rainUnit) => changeSettings({ rainUnit })}
          />
          <Choice
            label="Pressure"
            value={pressureUnitOf(preferences)}
            options={optionsOf(PRESSURE_UNITS)}
            onChange={(pressureUnit) => changeSettings({ pressureUnit })}
          />
        </Section>
        {hasPushes && (
          <Section title="Alerts and briefings">
            <Item
              label="Notifications"
              text="Which warnings and alerts come, and when briefings do"
              onPress={() => navigation.navigate('Notifications')}
            />
          </Section>
        )}
        <Widgets />
        {hasModel && <Note />}
        {hasModel && (
          <Section title="Ask">
            <Row
              label="Let Gemini read hard questions"
              text="Those that the app cannot read go to Google as you typed them"
            >
              <Toggle
                label="Let Gemini read hard questions"
                isOn={Boolean(maySendQuestions)}
                onChange={(isOn) => usePreferenceStore.setState({ maySendQuestions: isOn })}
              />
            </Row>
          </Section>
        )}
        <Subscription />
        <Section title="Account">
          <SignOut>{(onPress) => <Item label="Sign out" onPress={onPress} />}</SignOut>
          <DeleteAccount />
          <TopicBanners topic={DELETION} />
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
      <PurchaseStatus more={useUnsentNote()} />
    </Screen>
  );
}
