/** @import { MapFrame } from '../../services/contract/radar.js' */
/** @import { Reader } from '../../services/weather/types.js' */
/** @import { usePlayback } from './usePlayback' */
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { formatLength } from '../../services/weather/dayWords.js';
import { RADAR_COLORS } from '../../services/weather/reflectivity.js';
import { formatClock, MINUTE } from '../../services/weather/time.js';
import { Scrubber } from './Scrubber';

/**
 * "20 min ago", "Latest · 2 min ago" or "Forecast · in 8 min".
 * @param {MapFrame} frame
 * @param {boolean} isLatest
 * @param {number} now
 */
function describeAge({ time, isForecast }, isLatest, now) {
  const length = formatLength(Math.abs(time - now));
  const age = Math.abs(time - now) < MINUTE ? 'now' : time > now ? `in ${length}` : `${length} ago`;
  return isForecast ? `Forecast · ${age}` : isLatest ? `Latest · ${age}` : age;
}

/** @param {{ name: string, steps: [number, string][] }} props */
const Scale = ({ name, steps }) => (
  <View style={styles.scale}>
    <View style={styles.colors}>
      {steps.map(([dbz, color]) => (
        <View key={dbz} style={[styles.color, { backgroundColor: color }]} />
      ))}
    </View>
    <Text variant="ribbon" tone="muted" style={styles.plain}>
      {name}
    </Text>
  </View>
);

const Legend = () => (
  <View
    accessible
    role="img"
    aria-label="Legend: light rain is blue, and heavy rain yellow, red and magenta. Snow is white, and purple where heavy."
    style={styles.legend}
  >
    <Scale name="Rain, light to heavy" steps={RADAR_COLORS.rain} />
    <Scale name="Snow" steps={RADAR_COLORS.snow} />
  </View>
);

/** @param {{ frames: MapFrame[], playback: ReturnType<typeof usePlayback>, reader: Reader }} props */
export function Timeline({ frames, playback: { index, latest, isPlaying, toggle, scrubTo }, reader }) {
  const clockOf = (/** @type {MapFrame} */ { time }) => formatClock(time, reader.zone, reader.hour12);
  const frame = frames[index];
  const last = frames[frames.length - 1];
  const Icon = isPlaying ? Pause : Play;
  return (
    <View>
      <View style={styles.top}>
        <Tap aria-label={isPlaying ? 'Pause' : 'Play'} onPress={toggle} style={styles.play}>
          <Icon size={20} color={colors.ink} fill={colors.ink} />
        </Tap>
        <View style={styles.words} testID="frame">
          <Text variant="bar" tone={frame.isForecast ? 'sun' : 'text'}>
            {clockOf(frame)}
          </Text>
          <Text variant="ribbon" tone={frame.isForecast ? 'sun' : 'muted'} style={styles.plain}>
            {describeAge(frame, index === latest, reader.now)}
          </Text>
        </View>
      </View>
      <View>
        <View style={styles.track}>
          {frames.slice(1).map(({ id, isForecast }) => (
            <View key={id} style={styles.step}>
              <View style={isForecast ? styles.ahead : styles.past} />
            </View>
          ))}
        </View>
        <Scrubber
          label="Time"
          index={index}
          spoken={frames.map((each) => `${clockOf(each)}${each.isForecast ? ', forecast' : ''}`)}
          onChange={scrubTo}
        />
      </View>
      <View style={styles.ends} aria-hidden>
        <Text variant="ribbon" tone="muted" style={styles.plain}>
          {clockOf(frames[0])}
        </Text>
        <Text variant="ribbon" tone={last.isForecast ? 'sun' : 'muted'} style={styles.plain}>
          {last.isForecast ? `Forecast to ${clockOf(last)}` : clockOf(last)}
        </Text>
      </View>
      <Legend />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  play: { width: 48, height: 48, alignItems: 'center', borderRadius: 24, backgroundColor: colors.text },
  words: { flex: 1 },
  plain: { fontWeight: '400' },
  track: { position: 'absolute', top: 20, left: 12, right: 12, height: 4, flexDirection: 'row' },
  step: { flex: 1 },
  past: { flex: 1, backgroundColor: colors.text },
  ahead: { flex: 1, marginLeft: 5, backgroundColor: colors.sun },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginTop: -8 },
  legend: { flexDirection: 'row', gap: 12, marginTop: 10 },
  scale: { flexGrow: 1, flexShrink: 1, gap: 2 },
  colors: { flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
  color: { flex: 1 },
});
