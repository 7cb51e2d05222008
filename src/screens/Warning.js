/** @import { Routes } from './routes' */
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Banner, SourceBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { openLink } from '../components/links';
import { Message } from '../components/Message';
import { Header, Screen, ScreenScroll } from '../components/Screen';
import { Item, Section } from '../components/Section';
import { Text } from '../components/Text';
import { colors, space, TINTS, warningTint } from '../components/theme';
import { useReader } from '../services/account/settings';
import { useAccount } from '../services/account/useAccount';
import { useWarnings } from '../services/forecast/useWarnings';
import { selectPlace, usePlaces } from '../services/places/usePlaces';
import { warningTime } from '../services/weather/alerts/words.js';
import { capitalised } from '../services/weather/findingWords.js';
import { formatMoment } from '../services/weather/time.js';
import { creditOf, rewrapped, standing } from '../services/weather/warnings.js';
import { useGoBack, useNavigator } from './routes';

/** MeteoAlarm's terms ask for these very words. */
const DISCLAIMER =
  'Time delays between this website and the www.meteoalarm.org website are possible. For the most up-to-date awareness information as published by the participating National Meteorological and Hydrological Services, please refer to www.meteoalarm.org.';

/** @param {{ title: string, text: string }} props */
const Part = ({ title, text }) =>
  text.trim() !== '' && (
    <Card style={styles.part}>
      <Text role="heading" aria-level={2} variant="label" tone="muted">
        {title}
      </Text>
      <Text selectable>{rewrapped(text)}</Text>
    </Card>
  );

/**
 * An official warning in its agency's own words.
 * @param {NonNullable<Routes['Warning']>} props
 */
export function Warning({ placeId, id }) {
  const navigation = useNavigator();
  const place = usePlaces().places?.find((each) => each.id === placeId);
  const { knownOf, error } = useWarnings();
  const known = place && knownOf(place);
  const reader = useReader();
  const hasRadar = useAccount()?.hasRadar;
  const all = known
    ? standing(known.warnings, reader.now).map((each) => ({ ...each, zone: known.zone }))
    : [];
  const warning = all.find((each) => each.id === id);
  const others = all.filter((each) => each !== warning);
  const { fill, tone } = warning ? warningTint(warning) : TINTS.alarm;

  function showOnMap() {
    if (place) selectPlace(place);
    navigation.navigate('Radar');
  }

  const alsoHere = others.length > 0 && (
    <Section title="Also here" divided>
      {others.map((other) => (
        <Item
          key={other.id}
          label={capitalised(other.name)}
          text={capitalised(warningTime(other, reader))}
          onPress={() => navigation.setParams({ id: other.id })}
        />
      ))}
    </Section>
  );

  return (
    <Screen>
      <Header title="Official warning" subtitle={place?.name} onBack={useGoBack()} />
      <SourceBanner sources={[warning?.source]} />
      <ScreenScroll key={id}>
        {known && warning ? (
          <>
            {(error || known.cover?.status === 'failing') && (
              <Banner message="This could not be checked just now, so the agency may have changed it." />
            )}
            <View style={[styles.top, { backgroundColor: fill }]}>
              <Text role="heading" aria-level={2} variant="heading" tone={tone}>
                {capitalised(warning.name)}
              </Text>
              <Text tone={tone}>{capitalised(warningTime(warning, reader))}</Text>
              <Text variant="caption" tone={tone}>
                {creditOf(warning)}
                {warning.issuedAt &&
                  ` · issued ${formatMoment(warning.issuedAt, reader.now, warning.zone, reader.hour12)}`}
              </Text>
            </View>
            <Part title="What to do" text={warning.instructions} />
            {alsoHere}
            <Part title="In full" text={[warning.headline, warning.text].filter(Boolean).join('\n\n')} />
            <Part title="Area" text={warning.area} />
            {hasRadar && warning.hasOutline && (
              <Button label="Show the area on Radar" onPress={showOnMap} quiet />
            )}
            {warning.relay === 'meteoalarm' && (
              <Section title="Source">
                <Item
                  role="link"
                  label="EUMETNET – MeteoAlarm"
                  text={DISCLAIMER}
                  onPress={() => openLink('meteoAlarm')}
                />
              </Section>
            )}
          </>
        ) : (
          <>
            <Message
              icon={TriangleAlert}
              title={error ? 'This warning could not be loaded' : 'This warning is no longer listed here'}
              text="That is not an all-clear. Follow your local authorities."
            />
            {alsoHere}
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: 2, padding: space.gutter, borderRadius: space.radius },
  part: { gap: 6, backgroundColor: colors.surface },
});
