/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { ReactNode } from 'react' */
/** @import { ForecastView } from './view' */
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Cloud from 'lucide-react-native/icons/cloud';
import Droplets from 'lucide-react-native/icons/droplets';
import Leaf from 'lucide-react-native/icons/leaf';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { aqiCategory, dewPointComfort, uvCategory } from '../../services/weather/scales.js';
import { airAt, conditionsAt } from '../../services/weather/snapshot.js';
import {
  formatPercent,
  formatSpeed,
  formatTemp,
  formatWhole,
  UNKNOWN,
  WIND_UNITS,
  windDirection,
} from '../../services/weather/units.js';

/** @param {{ icon: LucideIcon, title: string, value: string, unit?: string, note?: string | null, children?: ReactNode }} props */
function Tile({ icon, title, value, unit, note, children }) {
  const flexBasis = 130 * useFontScale();
  const spoken = value === UNKNOWN ? 'unknown' : [value, unit].filter(Boolean).join(' ');
  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}: ${[spoken, note].filter(Boolean).join(', ')}`}
      style={[styles.tile, { flexBasis }]}
    >
      <CardTitle icon={icon} title={title} />
      <View style={styles.value}>
        <Text variant="figure">{value}</Text>
        {unit && value !== UNKNOWN && <Text variant="small">{unit}</Text>}
        {children}
      </View>
      {note && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </Card>
  );
}

/** @param {ForecastView} props */
export function Details({ snapshot, now, preferences }) {
  const { uv, gust, windDir, humidity, cloud, dewPoint } = conditionsAt(snapshot, now);
  const air = airAt(snapshot, now);
  const airCredit = air?.source === 'regional' ? ['AirNow', air.agency].filter(Boolean).join(', ') : 'CAMS';
  const direction = windDir === null ? null : windDirection(windDir);
  return (
    <View style={styles.grid}>
      <Tile
        icon={Leaf}
        title="Air quality"
        value={formatWhole(air?.aqi ?? null)}
        note={air && `${aqiCategory(air.aqi)} · ${airCredit}`}
      />
      <Tile icon={Sun} title="UV index" value={formatWhole(uv)} note={uv === null ? null : uvCategory(uv)} />
      <Tile
        icon={Wind}
        title="Gusts"
        value={formatSpeed(gust, preferences)}
        unit={WIND_UNITS[preferences.windUnit].label}
        note={direction?.label}
      >
        {direction && (
          <View testID="wind arrow" style={{ transform: [{ rotate: `${direction.arrow}deg` }] }}>
            <ArrowUp size={18} color={colors.text} />
          </View>
        )}
      </Tile>
      <Tile icon={Droplets} title="Humidity" value={formatPercent(humidity)} />
      <Tile icon={Cloud} title="Cloud cover" value={formatPercent(cloud)} />
      <Tile
        icon={Thermometer}
        title="Dew point"
        value={formatTemp(dewPoint, preferences)}
        note={dewPoint === null ? null : dewPointComfort(dewPoint)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  tile: { flexGrow: 1, flexShrink: 1, gap: 2, minWidth: '45%', minHeight: 104, paddingVertical: 14 },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
