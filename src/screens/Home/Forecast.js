/** @import { Update } from './Hero' */
/** @import { InsightView } from './view' */
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState } from 'react';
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

/** False for the first frame of each place, which draws only what fits on the screen. @param {string} placeId */
function useIsPainted(placeId) {
  const [painted, setPainted] = useState('');
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => setPainted(placeId)));
    return () => cancelAnimationFrame(frame);
  }, [placeId]);
  return painted === placeId;
}

/** @param {{ view: InsightView, update: Update, onRefresh: () => void }} props */
export function Forecast({ view, update, onRefresh }) {
  const { snapshot, now, preferences, placeId } = view;
  const isPainted = useIsPainted(placeId);
  const risk = stormRisk(snapshot, now);
  const isUrgent = risk.peak?.level === 'high' || risk.peak?.level === 'severe';
  const storm = <StormCard key={`${placeId} ${isUrgent}`} {...view} risk={risk} isUrgent={isUrgent} />;

  return (
    <>
      <Hero {...view} update={update} />
      <RainCard {...view} />
      {isUrgent && storm}
      <BriefingCard key={`briefing ${placeId}`} {...view} />
      {!isUrgent && storm}
      <Hours key={`hours ${placeId}`} {...view} isWhole={isPainted} />
      <Days {...view} isWhole={isPainted} />
      {isPainted && (
        <>
          <Details {...view} />
          <View style={styles.footer}>
            <Text variant="caption" tone="muted">
              Updated {formatMoment(snapshot.fetchedAt, now, snapshot.zone, preferences.hour12)}
            </Text>
            <TextButton
              role="link"
              label="Weather data by Open-Meteo.com"
              onPress={() => openLink('openMeteo')}
            />
            <IconButton icon={RefreshCw} label="Refresh" onPress={onRefresh} size={16} />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
});
