/** @import { Place } from '../../services/contract/places.js' */
/** @import { Weather } from '../useWeather' */
import { useIsFocused } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, SourceBanner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Header, Screen } from '../../components/Screen';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space, warningTint } from '../../components/theme';
import { usePhoneOffset, usePreferences } from '../../services/account/settings';
import { serverUrl } from '../../services/api';
import { RADAR_FRESH_FOR } from '../../services/contract/limits.js';
import { usePlaceRadar, useRadarMap } from '../../services/forecast/useRadar';
import { useOutlines, useWarnings } from '../../services/forecast/useWarnings';
import { useNow } from '../../services/useNow';
import { rainLine } from '../../services/weather/rainLine.js';
import { formatClock, zoneOfOffset } from '../../services/weather/time.js';
import { describeWarning, standing } from '../../services/weather/warnings.js';
import { PlacesNotLoaded } from '../PlacesNotLoaded';
import { useGoBack } from '../routes';
import { useWeather } from '../useWeather';
import LeafletMap from './LeafletMap';
import { Timeline } from './Timeline';
import { usePlayback } from './usePlayback';
import { NO_FRAMES, WEB_VIEW } from './webView';

/** @param {{ label: string, isOn: boolean, onChange: (isOn: boolean) => void }} props */
const LayerSwitch = ({ label, isOn, onChange }) => (
  <Tap role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
    <View style={[styles.chip, isOn && styles.chosen]}>
      {isOn && <Check size={15} color={colors.ink} strokeWidth={2.6} />}
      <Text variant="ribbon" tone={isOn ? 'ink' : 'text'}>
        {label}
      </Text>
    </View>
  </Tap>
);

/** @param {{ text: string, url: string | null }} props */
function Credit({ text, url }) {
  const words = (
    <Text variant="ribbon" tone="muted" style={styles.credit}>
      {text}
    </Text>
  );
  return url ? (
    <Tap role="link" onPress={() => Linking.openURL(url)}>
      {words}
    </Tap>
  ) : (
    words
  );
}

/** @param {{ weather: Weather, place: Place }} props */
function RadarView({ weather: { view, name }, place }) {
  const isOnScreen = useIsFocused();
  const { data, error, refetch } = useRadarMap(isOnScreen);
  const { isCovered, series } = usePlaceRadar(place) ?? {};
  const lag = series?.lag ?? 0;
  const [retries, setRetries] = useState(0);
  const { bottom } = useSafeAreaInsets();
  const ownZone = zoneOfOffset(usePhoneOffset());
  const reader = { ...usePreferences(), now: useNow(), zone: view?.outlook.zone ?? ownZone };
  const [layers, setLayers] = useState({ rain: true, clouds: false });
  const [move, setMove] = useState({ count: 0, zoomBy: 0 });
  const [states, setStates] = useState(
    /** @type {Record<'rain' | 'clouds', Record<string, string>>} */ ({ rain: {}, clouds: {} }),
  );

  const warnings = standing(useWarnings().warningsAt(place), reader.now);
  const areas = useOutlines(place, warnings);
  const outlines = useMemo(
    () => areas?.map(({ shape, warning }) => ({ shape, color: warningTint(warning).mark })),
    [areas],
  );

  const frames = useMemo(
    () => data?.frames.map((each) => ({ ...each, time: each.time - lag })) ?? [],
    [data, lag],
  );
  const playback = usePlayback(frames, ({ id }) => !layers.rain || id in states.rain, isOnScreen);
  const frame = frames.at(playback.index);
  const latest = frames.at(playback.latest);
  // Pictures come once an hour, so each stands until the next.
  const cloud = data?.clouds.findLast(({ time }) => time <= (frame?.time ?? reader.now)) ?? data?.clouds[0];

  const ids = frames.map(({ id }) => id);
  // In the order in which they would be played.
  const rain = { ids: [...ids.slice(playback.index), ...ids.slice(0, playback.index)], shown: frame?.id };
  const clouds = { ids: data?.clouds.map(({ id }) => id) ?? [], shown: cloud?.id };

  const isUnavailable =
    Boolean(error) || (data && !frame) || (layers.rain && frame && states.rain[frame.id] === 'failed');
  const hasNoClouds = data && (!cloud || states.clouds[cloud.id] === 'failed');
  const isLoading = data
    ? playback.isWaiting || (layers.rain && frame && !(frame.id in states.rain))
    : !error;
  const notes = [
    ...warnings.map(
      (warning) => describeWarning(warning, reader) + (warning.hasOutline ? '' : ', with no outline'),
    ),
    isCovered === false &&
      `No radar cover at ${name}.${data?.hasEstimates ? ' The map shows estimates here.' : ' A blank map does not mean that it is dry.'}`,
    latest &&
      reader.now - latest.time > RADAR_FRESH_FOR + lag &&
      'Radar is running late, so it has no forecast for now.',
    layers.clouds &&
      cloud &&
      !hasNoClouds &&
      `Clouds at ${formatClock(cloud.time, reader.zone, reader.hour12)}`,
    isLoading && 'Loading radar…',
  ].flatMap((note) => note || []);

  function retry() {
    setRetries(retries + 1);
    refetch();
  }

  /** @param {number} zoomBy */
  const moveBy = (zoomBy) => setMove({ count: move.count + 1, zoomBy });

  return (
    <>
      <SourceBanner sources={[data?.source]} />
      <View style={styles.map}>
        <LeafletMap
          dom={WEB_VIEW}
          place={{ lat: place.lat, lon: place.lon }}
          tiles={data ? serverUrl() + data.tiles : null}
          baseMap={data?.baseMap ?? null}
          rain={layers.rain ? rain : NO_FRAMES}
          clouds={layers.clouds ? clouds : NO_FRAMES}
          outlines={outlines}
          move={move}
          retries={retries}
          onStates={async (layer, each) => setStates((all) => ({ ...all, [layer]: each }))}
        />
        <View style={styles.over}>
          <View style={styles.switches}>
            <LayerSwitch
              label="Precipitation"
              isOn={layers.rain}
              onChange={(isOn) => setLayers({ ...layers, rain: isOn })}
            />
            <LayerSwitch
              label={hasNoClouds ? 'Clouds unavailable' : 'Clouds'}
              isOn={layers.clouds && Boolean(cloud)}
              onChange={(isOn) => setLayers({ ...layers, clouds: isOn })}
            />
          </View>
          <View style={styles.notes} aria-live="polite">
            {notes.map((note) => (
              <Text key={note} variant="ribbon" style={styles.note}>
                {note}
              </Text>
            ))}
          </View>
        </View>
        <View style={styles.buttons}>
          <IconButton icon={Plus} label="Zoom in" repeats onPress={() => moveBy(1)} />
          <IconButton icon={Minus} label="Zoom out" repeats onPress={() => moveBy(-1)} />
          <IconButton icon={LocateFixed} label={`Back to ${name}`} onPress={() => moveBy(0)} />
        </View>
        {frame?.isForecast && layers.rain && (
          <Text variant="ribbon" tone="ink" style={styles.forecast}>
            Forecast
          </Text>
        )}
      </View>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[styles.controls, { paddingBottom: bottom }]}
        tabIndex={0}
      >
        {isUnavailable && <Banner message="Radar unavailable" action={{ label: 'Retry', onPress: retry }} />}
        {frame && <Timeline frames={frames} playback={playback} reader={reader} />}
        <View style={styles.credits}>
          {data?.credits.map((credit) => (
            <Credit key={credit.text} {...credit} />
          ))}
        </View>
      </ScrollView>
    </>
  );
}

export function Radar() {
  const weather = useWeather();
  const { view, place, name } = weather;
  // Where radar has had no say, the forecast's line could seem to describe the map.
  const line = view?.outlook.radar && rainLine(view.outlook, view.preferences.hour12).headline;
  return (
    <Screen>
      <Header title="Radar" subtitle={[name, line].filter(Boolean).join(' · ')} onBack={useGoBack()} />
      {place ? <RadarView weather={weather} place={place} /> : <PlacesNotLoaded />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 180, overflow: 'hidden' },
  over: { position: 'absolute', top: 2, left: 12, right: 12, pointerEvents: 'box-none' },
  switches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, pointerEvents: 'box-none' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 40,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.text },
  notes: { alignItems: 'flex-start', gap: 4, marginRight: 52, pointerEvents: 'none' },
  note: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
    fontWeight: '400',
    backgroundColor: colors.ground,
  },
  buttons: { position: 'absolute', right: 12, bottom: 12, borderRadius: 22, backgroundColor: colors.surface },
  forecast: {
    position: 'absolute',
    left: 12,
    bottom: 12,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 14,
    backgroundColor: colors.sun,
  },
  panel: { flexGrow: 0, backgroundColor: colors.surface },
  controls: { paddingHorizontal: space.gutter, paddingTop: 12 },
  credits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 12,
    minHeight: space.target,
  },
  credit: { fontWeight: '400', textAlign: 'center' },
});
