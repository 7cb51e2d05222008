/** @import { PlaceView } from '../useWeather' */
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { openLink } from '../../components/links';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { stormRisk } from '../../services/weather/outlook/storm.js';
import { rainLine } from '../../services/weather/rainLine.js';
import { formatMoment } from '../../services/weather/time.js';
import { AirBanner } from './AirBanner';
import { Briefing } from './Briefing';
import { Days } from './Days';
import { Details } from './Details';
import { Hero } from './Hero';
import { Hours } from './Hours';
import { NextPlan } from './NextPlan';
import { PushOffer } from './PushOffer';
import { RainLine } from './RainLine';
import { StormLine } from './StormLine';

const Tiles = memo(
  /** @param {{ view: PlaceView }} props */
  function Tiles({ view }) {
    return <Details {...view} />;
  },
);

/**
 * At launch and on a change of place, the top of the screen does not wait for this.
 * @param {{ view: PlaceView, onRefresh: () => void }} props
 */
function BelowTheFold({ view, onRefresh }) {
  const deferred = useDeferredValue(/** @type {PlaceView | null} */ (view), null);
  const { outlook, preferences } = view;
  if (!deferred) return null;
  return (
    <>
      <Tiles view={deferred} />
      <View style={styles.footer}>
        <Text variant="caption" tone="muted" testID="updated">
          Updated {formatMoment(outlook.fetchedAt, outlook.now, outlook.zone, preferences.hour12)}
        </Text>
        <IconButton icon={RefreshCw} label="Refresh" onPress={onRefresh} size={16} />
        <TextButton
          role="link"
          label="Weather data by Open-Meteo.com"
          onPress={() => openLink('openMeteo')}
        />
      </View>
    </>
  );
}

/** @param {{ view: PlaceView, notes: string[], onRefresh: () => void }} props */
export function Forecast({ view, notes, onRefresh }) {
  const { outlook, preferences, place } = view;
  const weather = useMemo(() => ({ outlook, preferences }), [outlook, preferences]);
  const risk = useMemo(() => stormRisk(outlook), [outlook]);
  const line = useMemo(() => rainLine(outlook, preferences.hour12), [outlook, preferences]);
  const isUrgent = risk.warning !== undefined || risk.peak?.level === 'high' || risk.peak?.level === 'severe';
  const isCalm = !isUrgent && line.state === 'dry' && risk.peak?.level === 'low' && !risk.thunder;
  const storm = <StormLine key={`${place.id} ${isUrgent}`} {...view} risk={risk} startsOpen={isUrgent} />;

  return (
    <>
      <AirBanner outlook={outlook} />
      <Hero {...weather} notes={notes} />
      <Card style={styles.bare}>
        <RainLine line={line} outlook={outlook} hour12={preferences.hour12} isSmall={isCalm} />
        {isCalm && <View style={styles.divider} />}
        {isCalm && storm}
      </Card>
      {isUrgent && <Card style={[styles.bare, styles.urgent]}>{storm}</Card>}
      <PushOffer />
      <Briefing key={`briefing ${place.id}`} view={view} />
      {!isUrgent && !isCalm && <Card style={styles.bare}>{storm}</Card>}
      <NextPlan />
      <Hours {...weather} />
      <Days {...view} />
      <BelowTheFold view={view} onRefresh={onRefresh} />
    </>
  );
}

const styles = StyleSheet.create({
  bare: { padding: 0 },
  urgent: { borderWidth: 1, borderColor: colors.alarm },
  divider: { height: 1, marginHorizontal: space.gutter, backgroundColor: colors.line },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
