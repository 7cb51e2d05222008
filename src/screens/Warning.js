/** @import { Routes } from './routes' */
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Banner, SourceBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Message } from '../components/Message';
import { Header, Screen, ScreenScroll } from '../components/Screen';
import { Text } from '../components/Text';
import { colors, space, warningColor } from '../components/theme';
import { usePhoneOffset, usePreferences } from '../services/account/settings';
import { useAccount } from '../services/account/useAccount';
import { useWarnings } from '../services/forecast/useWarnings';
import { selectPlace, usePlaces } from '../services/places/usePlaces';
import { useNow } from '../services/useNow';
import { capitalised } from '../services/weather/dayWords.js';
import { offsetAt } from '../services/weather/time.js';
import { creditOf, formatWarningTime, rewrapped, standing } from '../services/weather/warnings.js';
import { useGoBack, useNavigator } from './routes';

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
  const now = useNow();
  const { hour12 } = usePreferences();
  const phoneOffset = usePhoneOffset();
  const hasRadar = useAccount()?.hasRadar;
  const warning = known && standing(known.warnings, now).find((each) => each.id === id);

  function showOnMap() {
    if (place) selectPlace(place);
    navigation.navigate('Radar');
  }

  return (
    <Screen>
      <Header title="Official warning" subtitle={place?.name} onBack={useGoBack()} />
      <SourceBanner sources={[warning?.source]} />
      <ScreenScroll>
        {known && warning ? (
          <>
            {(error || known.cover?.status === 'failing') && (
              <Banner message="This could not be checked just now, so the agency may have changed it." />
            )}
            <View style={[styles.top, { backgroundColor: warningColor(warning.level) }]}>
              <Text role="heading" aria-level={2} variant="heading" tone="ink">
                {capitalised(warning.name)}
              </Text>
              <Text tone="ink">
                {capitalised(formatWarningTime(warning, { now, hour12, zone: known.zone }))}
                {offsetAt(now, known.zone) !== phoneOffset && ' local time'}
              </Text>
              <Text variant="caption" tone="ink">
                {creditOf(warning)}
              </Text>
            </View>
            <Part title="What to do" text={warning.instructions} />
            <Part title="In full" text={[warning.headline, warning.text].filter(Boolean).join('\n\n')} />
            <Part title="Area" text={warning.area} />
            {hasRadar && warning.hasOutline && (
              <Button label="Show the area on Radar" onPress={showOnMap} quiet />
            )}
          </>
        ) : (
          <Message
            icon={TriangleAlert}
            title={error ? 'This warning could not be loaded' : 'This warning is no longer listed here'}
            text="That is not an all-clear. Follow your local authorities."
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: 2, padding: space.gutter, borderRadius: space.radius },
  part: { gap: 6, backgroundColor: colors.surface },
});
