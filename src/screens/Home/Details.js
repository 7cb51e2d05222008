/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { ReactNode } from 'react' */
/** @import { Reading } from '../../services/contract/fields.js' */
/** @import { Scale } from '../../services/weather/scales.js' */
/** @import { WeatherView } from '../../services/weather/types.js' */
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Cloud from 'lucide-react-native/icons/cloud';
import Droplets from 'lucide-react-native/icons/droplets';
import Leaf from 'lucide-react-native/icons/leaf';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';
import { ScaleBar } from '../../components/ScaleBar';
import { Text } from '../../components/Text';
import { colors, RISK_COLORS, WATER_COLORS } from '../../components/theme';
import { Tile, Tiles } from '../../components/Tile';
import { bandOf, positionOn, SCALES } from '../../services/weather/scales.js';
import {
  formatPercent,
  formatSpeed,
  formatTemp,
  formatWhole,
  WIND_UNITS,
  windDirection,
} from '../../services/weather/units.js';

/**
 * @param {object} props
 * @param {LucideIcon} props.icon
 * @param {string} props.title
 * @param {Reading} props.value Metric.
 * @param {string} props.figure The value as it is shown.
 * @param {string} [props.unit]
 * @param {Scale} props.scale
 * @param {readonly [string, string, ...string[]]} props.tints
 * @param {string | null} [props.note]
 * @param {ReactNode} [props.children]
 */
function Measure({ icon, title, value, figure, unit, scale, tints, note, children }) {
  const band = value === null ? null : bandOf(scale, value);
  const spoken = band
    ? [[figure, unit].filter(Boolean).join(' '), band.word, note, band.meaning]
    : ['unknown'];
  return (
    <Tile icon={icon} title={title} spoken={spoken}>
      <View style={styles.value}>
        <Text variant="figure">{figure}</Text>
        {band && unit && <Text variant="small">{unit}</Text>}
        {band && children}
      </View>
      {band && value !== null && (
        <>
          <Text variant="label">{[band.word, note].filter(Boolean).join(' · ')}</Text>
          <ScaleBar position={positionOn(scale, value)} tints={tints} />
          <Text variant="caption" tone="muted">
            {band.meaning}
          </Text>
        </>
      )}
    </Tile>
  );
}

/** @param {WeatherView} view */
export function Details({ outlook: { present, air }, preferences }) {
  const { uv, gust, windDir, humidity, cloud, dewPoint } = present;
  const aqi = air?.aqi ?? null;
  const direction = windDir === null ? null : windDirection(windDir);
  return (
    <Tiles>
      <Measure
        icon={Leaf}
        title="Air quality"
        value={aqi}
        figure={formatWhole(aqi)}
        unit="US AQI"
        note={air?.source === 'regional' ? ['AirNow', air.agency].filter(Boolean).join(', ') : 'CAMS'}
        scale={SCALES.aqi}
        tints={RISK_COLORS}
      />
      <Measure
        icon={Sun}
        title="UV index"
        value={uv}
        figure={formatWhole(uv)}
        scale={SCALES.uv}
        tints={RISK_COLORS}
      />
      <Measure
        icon={Wind}
        title="Gusts"
        value={gust}
        figure={formatSpeed(gust, preferences)}
        unit={WIND_UNITS[preferences.windUnit].label}
        note={direction?.label}
        scale={SCALES.gust}
        tints={RISK_COLORS}
      >
        {direction && (
          <View testID="wind arrow" style={{ transform: [{ rotate: `${direction.arrow}deg` }] }}>
            <ArrowUp size={18} color={colors.text} />
          </View>
        )}
      </Measure>
      <Measure
        icon={Droplets}
        title="Humidity"
        value={humidity}
        figure={formatPercent(humidity)}
        scale={SCALES.humidity}
        tints={WATER_COLORS}
      />
      <Measure
        icon={Cloud}
        title="Cloud cover"
        value={cloud}
        figure={formatPercent(cloud)}
        scale={SCALES.cloud}
        tints={[colors.water, colors.muted]}
      />
      <Measure
        icon={Thermometer}
        title="Dew point"
        value={dewPoint}
        figure={formatTemp(dewPoint, preferences)}
        scale={SCALES.dewPoint}
        tints={WATER_COLORS}
      />
    </Tiles>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
