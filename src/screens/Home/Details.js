/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { ReactNode } from 'react' */
/** @import { Reading } from '../../services/contract/fields.js' */
/** @import { MeasureId } from '../../services/weather/measures.js' */
/** @import { Scale } from '../../services/weather/scales.js' */
/** @import { PlaceView } from '../useWeather' */
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Cloud from 'lucide-react-native/icons/cloud';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Flower from 'lucide-react-native/icons/flower';
import Gauge from 'lucide-react-native/icons/gauge';
import Leaf from 'lucide-react-native/icons/leaf';
import MoonIcon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ScaleBar } from '../../components/ScaleBar';
import { Moon } from '../../components/Sky';
import { Text } from '../../components/Text';
import { colors, RISK_COLORS, WATER_COLORS } from '../../components/theme';
import { Tile, Tiles } from '../../components/Tile';
import { describePollen } from '../../services/weather/measures.js';
import { moonAt } from '../../services/weather/moon.js';
import { hoursOf } from '../../services/weather/outlook/hours.js';
import { POLLEN_LEVELS, pollenIn } from '../../services/weather/pollen.js';
import { pressureNow } from '../../services/weather/pressure.js';
import { AIR_INDEXES, bandOf, positionOn, SCALES } from '../../services/weather/scales.js';
import { formatDate, localDate } from '../../services/weather/time.js';
import {
  formatDistance,
  formatPercent,
  formatPressure,
  formatSpeed,
  formatTemp,
  formatWhole,
  formatWind,
  WIND_UNITS,
  windDirection,
} from '../../services/weather/units.js';
import { useNavigator } from '../routes';

/**
 * @typedef {object} DetailProps
 * @property {LucideIcon} icon
 * @property {string} title
 * @property {MeasureId} [chart] The one that it opens.
 * @property {string | null} figure Null where it is unknown.
 * @property {string} [unit]
 * @property {(string | null | undefined)[]} [words]
 * @property {{ position: number, tints: readonly [string, string, ...string[]] }} [bar]
 * @property {string} [caption]
 * @property {ReactNode} [children] They stand beside the figure.
 */

/** @param {DetailProps} props */
function Detail({ icon, title, chart, figure, unit, words = [], bar, caption, children }) {
  const navigation = useNavigator();
  const spoken =
    figure === null ? ['unknown'] : [[figure, unit].filter(Boolean).join(' '), ...words, caption];
  return (
    <Tile
      icon={icon}
      title={title}
      spoken={spoken}
      onPress={chart && (() => navigation.navigate('Hourly', { measure: chart }))}
    >
      <View style={styles.value}>
        <Text variant="figure">{figure ?? formatWhole(null)}</Text>
        {figure !== null && unit && <Text variant="small">{unit}</Text>}
        {figure !== null && children}
      </View>
      {words.some(Boolean) && <Text variant="label">{words.filter(Boolean).join(' · ')}</Text>}
      {bar && <ScaleBar {...bar} />}
      {caption && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
    </Tile>
  );
}

/**
 * A value with what it means, and where it lies on its scale.
 * @param {DetailProps & { value: Reading, scale: Scale, tints?: NonNullable<DetailProps['bar']>['tints'] }} props
 */
function OnScale({ value, scale, tints = RISK_COLORS, words = [], ...props }) {
  if (value === null) return <Detail {...props} figure={null} />;
  const { word, meaning } = bandOf(scale, value);
  return (
    <Detail
      {...props}
      words={[word, ...words]}
      bar={{ position: positionOn(scale, value), tints }}
      caption={meaning}
    />
  );
}

/** @param {PlaceView} view */
function PressureDetail({ outlook, preferences }) {
  const { pressure, change, trend } = pressureNow(outlook);
  if (pressure === null) return null;
  const [figure, unit] = formatPressure(pressure, preferences).split(' ');
  const moved = change && `${change < 0 ? 'Down' : 'Up'} ${formatPressure(change, preferences)} in 3 hours`;
  const caption = trend === 'Steady' ? 'Little change in 3 hours' : moved || undefined;
  return (
    <Detail
      icon={Gauge}
      title="Pressure"
      chart="pressure"
      figure={figure}
      unit={unit}
      words={[trend]}
      caption={caption}
    />
  );
}

/** @param {PlaceView} view */
function MoonDetail({ outlook: { now, zone }, place }) {
  const { phase, name, lit, next } = moonAt(now);
  const caption = `${next.name} on ${formatDate(localDate(next.time, zone), 'short')}`;
  return (
    <Detail
      icon={MoonIcon}
      title="Moon"
      figure={formatPercent(lit)}
      unit="lit"
      words={[name]}
      caption={caption}
    >
      <Svg width={28} height={28} viewBox="-14 -14 28 28">
        <Moon phase={phase} isSouth={place.lat < 0} radius={13} />
      </Svg>
    </Detail>
  );
}

/** @param {PlaceView} view */
export function Details(view) {
  const { outlook, preferences } = view;
  const { present, air, airScale } = outlook;
  const { uv, wind, gust, windDir, humidity, cloud, dewPoint } = present;
  const aqi = air?.aqi ?? null;
  const direction = windDir === null ? null : windDirection(windDir);
  const hours = hoursOf(outlook, 24);
  const pollen = pollenIn(hours);
  const visibility = hours.at(0)?.visibility ?? null;
  return (
    <Tiles>
      <OnScale
        icon={Leaf}
        title="Air quality"
        chart="air"
        value={aqi}
        figure={formatWhole(aqi)}
        unit={AIR_INDEXES[airScale]}
        words={[air?.source === 'regional' ? ['AirNow', air.agency].filter(Boolean).join(', ') : 'CAMS']}
        scale={SCALES[airScale]}
      />
      {pollen.length > 0 && (
        <Detail
          icon={Flower}
          title="Pollen"
          chart="pollen"
          figure={POLLEN_LEVELS[pollen[0].level]}
          words={pollen.map(describePollen)}
          bar={{ position: pollen[0].load / (POLLEN_LEVELS.length - 1), tints: RISK_COLORS }}
          caption="At its peak in the next 24 hours"
        />
      )}
      <OnScale icon={Sun} title="UV index" chart="uv" value={uv} figure={formatWhole(uv)} scale={SCALES.uv} />
      <OnScale
        icon={Wind}
        title="Gusts"
        chart="wind"
        value={gust}
        figure={formatSpeed(gust, preferences)}
        unit={WIND_UNITS[preferences.windUnit].label}
        words={[direction?.label, wind === null ? null : `Wind ${formatWind(wind, preferences)}`]}
        scale={SCALES.gust}
      >
        {direction && (
          <View testID="wind arrow" style={{ transform: [{ rotate: `${direction.arrow}deg` }] }}>
            <ArrowUp size={18} color={colors.text} />
          </View>
        )}
      </OnScale>
      <PressureDetail {...view} />
      <OnScale
        icon={Droplets}
        title="Humidity"
        chart="humidity"
        value={humidity}
        figure={formatPercent(humidity)}
        scale={SCALES.humidity}
        tints={WATER_COLORS}
      />
      <OnScale
        icon={Thermometer}
        title="Dew point"
        chart="humidity"
        value={dewPoint}
        figure={formatTemp(dewPoint, preferences)}
        scale={SCALES.dewPoint}
        tints={WATER_COLORS}
      />
      <OnScale
        icon={Cloud}
        title="Cloud cover"
        chart="temp"
        value={cloud}
        figure={formatPercent(cloud)}
        scale={SCALES.cloud}
        tints={[colors.water, colors.muted]}
      />
      {visibility !== null && (
        <OnScale
          icon={Eye}
          title="Visibility"
          chart="visibility"
          value={visibility}
          figure={formatDistance(visibility, preferences)}
          scale={SCALES.visibility}
          tints={[colors.muted, colors.water]}
        />
      )}
      <MoonDetail {...view} />
    </Tiles>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
