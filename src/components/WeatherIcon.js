/** @import { Condition } from '../services/weather/types.js' */
import { memo } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { iconOf, WEATHER_SHAPES } from './skyIcons';

/**
 * Joins an icon's paths and circles. A phone makes a view of each shape, and Home has some forty icons of up to twelve.
 * @param {import('./skyIcons').Shapes} shapes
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
    const [name, color] = iconOf(condition, isDay);
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
        <Path
          d={asOnePath(WEATHER_SHAPES[name])}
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
