/** @import { Condition } from '../services/weather/types.js' */
import { __iconNode as cloud } from 'lucide-react-native/icons/cloud';
import { __iconNode as cloudDrizzle } from 'lucide-react-native/icons/cloud-drizzle';
import { __iconNode as cloudFog } from 'lucide-react-native/icons/cloud-fog';
import { __iconNode as cloudHail } from 'lucide-react-native/icons/cloud-hail';
import { __iconNode as cloudLightning } from 'lucide-react-native/icons/cloud-lightning';
import { __iconNode as cloudMoon } from 'lucide-react-native/icons/cloud-moon';
import { __iconNode as cloudRain } from 'lucide-react-native/icons/cloud-rain';
import { __iconNode as cloudRainWind } from 'lucide-react-native/icons/cloud-rain-wind';
import { __iconNode as cloudSun } from 'lucide-react-native/icons/cloud-sun';
import { __iconNode as moon } from 'lucide-react-native/icons/moon';
import { __iconNode as snowflake } from 'lucide-react-native/icons/snowflake';
import { __iconNode as sun } from 'lucide-react-native/icons/sun';
import { memo } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { CONDITIONS } from '../services/weather/conditions.js';
import { colors } from './theme';

/** @typedef {typeof sun} Shapes */

/**
 * @param {Condition} condition
 * @param {boolean} isDay
 * @returns {[shapes: Shapes, color: string]}
 */
function lookOf(condition, isDay) {
  switch (CONDITIONS[condition].group) {
    case 'clear':
      return isDay ? [sun, colors.sun] : [moon, colors.text];
    case 'partly':
      return isDay ? [cloudSun, colors.sun] : [cloudMoon, colors.text];
    case 'cloudy':
      return [cloud, colors.text];
    case 'fog':
      return [cloudFog, colors.muted];
    case 'rain':
      return [
        condition === 'drizzle' ? cloudDrizzle : condition === 'heavyRain' ? cloudRainWind : cloudRain,
        colors.water,
      ];
    case 'snow':
      return [snowflake, colors.text];
    case 'ice':
      return [cloudHail, colors.ice];
    case 'thunder':
      return [cloudLightning, colors.sun];
  }
}

/**
 * Joins an icon's paths and circles. A phone makes a view of each shape, and Home has some forty icons of up to twelve.
 * @param {Shapes} shapes
 */
const asOnePath = (shapes) =>
  shapes
    .map(([tag, { d, cx, cy, r }]) =>
      // Each path starts from the corner, since its first move can be relative.
      tag === 'circle' ? `M${cx} ${cy}m-${r} 0a${r} ${r} 0 1 0 0-.01z` : `M0 0${d}`,
    )
    .join('');

export const WeatherIcon = memo(
  /**
   * An unknown sky keeps its space and shows nothing.
   * @param {{ condition: Condition | null, isDay?: boolean, size?: number }} props
   */
  function WeatherIcon({ condition, isDay = true, size = 24 }) {
    if (!condition) return <View style={{ width: size, height: size }} />;
    const [shapes, color] = lookOf(condition, isDay);
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
        <Path
          d={asOnePath(shapes)}
          fill="none"
          stroke={color}
          strokeWidth={size > 48 ? 1.3 : 1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  },
);
