/** @import { Update } from './Hero' */
/** @import { InsightView } from './view' */
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, TextButton } from '../../components/Button';
import { openLink } from '../../components/links';
import { Text } from '../../components/Text';
import { stormRisk } from '../../services/weather/storm.js';
import { formatMoment } from '../../services/weather/time.js';
import { BriefingCard } from './BriefingCard';
import { Days } from './Days';
import { Details } from './Details';
import { Hero } from './Hero';
import { Hours } from './Hours';
import { RainCard } from './RainCard';
import { StormCard } from './StormCard';

const BelowTheFold = memo(
  /** @param {{ view: InsightView, onRefresh: () => void }} props */
  function BelowTheFold({ view, onRefresh }) {
    const { snapshot, now, preferences } = view;
    return (
      <>
        <Days {...view} />
        <Details {...view} />
        <View style={styles.footer}>
          <Text variant="caption" tone="muted" testID="updated">
            Updated {formatMoment(snapshot.fetchedAt, now, snapshot.zone, preferences.hour12)}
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
  },
);

/**
 * @param {object} props
 * @param {InsightView} props.view
 * @param {Update} props.update
 * @param {() => void} props.onRefresh
 */
export function Forecast({ view, update, onRefresh }) {
  const { snapshot, now, place } = view;
  const risk = stormRisk(snapshot, now);
  const isUrgent = risk.peak?.level === 'high' || risk.peak?.level === 'severe';
  const storm = <StormCard key={`${place.id} ${isUrgent}`} {...view} risk={risk} isUrgent={isUrgent} />;
  // On a change of place, the top of the screen does not wait for the rest.
  const below = useDeferredValue({ view, onRefresh });

  return (
    <>
      <Hero {...view} update={update} />
      <RainCard {...view} />
      {isUrgent && storm}
      <BriefingCard key={`briefing ${place.id}`} {...view} />
      {!isUrgent && storm}
      <Hours {...view} />
      <BelowTheFold {...below} />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
