/** @import { Condition } from '../services/weather/types.js' */
import { memo, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { groupOf } from '../services/weather/conditions.js';
import { colors } from './theme';

/** The size of the drawing, which is scaled to its room. */
export const SKY = { width: 180, height: 124 };

/** 100 wide, with its flat base on the origin. */
const CLOUD = 'M18 0a18 18 0 0 1-2.5-35.8 27 27 0 0 1 51.5-9 21 21 0 0 1 13.5 5.3A19.8 19.8 0 0 1 80 0z';
const BOLT = 'M112 62 95 92h13l-6 28 27-39h-14l9-19z';

/**
 * Many small shapes as one path, since a phone makes a view of each path.
 * @param {number} count
 * @param {[left: number, top: number, width: number, height: number]} box
 * @param {(index: number) => string} shape
 */
const scattered = (count, [left, top, width, height], shape) =>
  Array.from({ length: count }, (_, index) => {
    // Steps of these two shares spread points evenly, and in no visible order.
    const [x, y] = [0.7549, 0.5698].map((share) => ((index + 1) * share) % 1);
    return `M${(left + x * width).toFixed(1)} ${(top + y * height).toFixed(1)}${shape(index)}`;
  }).join('');

const dot = (/** @type {number} */ radius) => `a${radius} ${radius} 0 1 0 .01 0z`;
const UNDER_THE_CLOUD = /** @type {[number, number, number, number]} */ ([52, 80, 104, 32]);
const STARS = scattered(22, [4, 4, 172, 112], (index) => dot(0.5 + (index % 3) * 0.35));
const FLAKES = scattered(9, UNDER_THE_CLOUD, () => 'v9m-3.9-6.75 7.8 4.5m0-4.5-7.8 4.5');
const PELLETS = scattered(7, [56, 84, 100, 30], () => 'l3 3.5-3 3.5-3-3.5z');

/** @type {(count: number, length: number) => string} */
const streaks = (count, length) => scattered(count, UNDER_THE_CLOUD, () => `l${-length / 3} ${length}`);

/** @type {Partial<Record<Condition, string>>} */
const DROPS = { drizzle: streaks(14, 4), heavyRain: streaks(26, 11) };
const RAIN = streaks(15, 9);

/** The top and the bottom of the clouds, which are darker the more they hold. */
const CLOUD_TINTS = {
  fair: ['#FFFFFF', '#D5E3F6'],
  grey: ['#DCE5F0', '#97A8BF'],
  wet: ['#A9B9CE', '#667A96'],
  storm: ['#8F86B3', '#504975'],
  night: ['#93A0BE', '#566485'],
};

/**
 * The lit part of a moon with this radius, around the origin, as it is seen from the north.
 * @param {number} phase
 * @param {number} radius
 */
function litPart(phase, radius) {
  const bulge = Math.cos(2 * Math.PI * phase);
  const [outer, inner] = [phase < 0.5, phase < 0.5 === bulge < 0].map(Number);
  return `M0 ${-radius}A${radius} ${radius} 0 0 ${outer} 0 ${radius}A${Math.abs(bulge) * radius} ${radius} 0 0 ${inner} 0 ${-radius}`;
}

/** @typedef {{ phase: number, isSouth: boolean }} MoonLook */

/** @param {MoonLook & { radius: number }} props */
export const Moon = ({ phase, isSouth, radius }) => (
  <G transform={`rotate(${isSouth ? 200 : 20})`}>
    <Circle r={radius} fill="#39436B" />
    <Path testID="moon" d={litPart(phase, radius)} fill="#F4F1E2" />
  </G>
);

export const Sky = memo(
  /**
   * The weather as a still picture. It only repeats the words beside it.
   * @param {MoonLook & { condition: Condition, isDay: boolean, width: number }} props
   */
  function Sky({ condition, isDay, width, ...moon }) {
    const id = useId().replace(/\W/g, '');
    const group = groupOf(condition);
    const isOpen = group === 'clear' || group === 'partly';
    const isWet = group === 'rain' || group === 'ice' || group === 'thunder';
    const dayTint = isOpen || group === 'snow' ? 'fair' : isWet ? 'wet' : 'grey';
    const [top, bottom] = CLOUD_TINTS[group === 'thunder' ? 'storm' : isDay ? dayTint : 'night'];
    const light = isDay ? colors.sun : '#C9D4FF';

    /** @type {(x: number, y: number, scale: number, opacity?: number) => import('react').ReactNode} */
    const cloud = (x, y, scale, opacity = 1) => (
      <Path
        d={CLOUD}
        transform={`translate(${x} ${y}) scale(${scale})`}
        fill={`url(#${id}cloud)`}
        opacity={opacity}
      />
    );

    return (
      <Svg
        testID={`sky ${group} ${isDay ? 'day' : 'night'}`}
        aria-hidden
        width={width}
        height={(width * SKY.height) / SKY.width}
        viewBox={`0 0 ${SKY.width} ${SKY.height}`}
      >
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0.35} stopColor={light} stopOpacity={isDay ? 0.55 : 0.2} />
            <Stop offset={0.65} stopColor={light} stopOpacity={isDay ? 0.14 : 0.06} />
            <Stop offset={1} stopColor={light} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}sun`} x2={0} y2={1}>
            <Stop offset={0} stopColor="#FFF3B8" />
            <Stop offset={1} stopColor="#FFBE3D" />
          </LinearGradient>
          <LinearGradient id={`${id}cloud`} x2={0} y2={1}>
            <Stop offset={0.2} stopColor={top} />
            <Stop offset={1} stopColor={bottom} />
          </LinearGradient>
        </Defs>
        {isOpen && !isDay && <Path d={STARS} fill={colors.text} opacity={0.7} />}
        {(isOpen || group === 'fog') && (
          <G transform={`translate(116 ${group === 'clear' ? 62 : 56})`} opacity={group === 'fog' ? 0.35 : 1}>
            <Circle r={group === 'clear' ? 62 : 56} fill={`url(#${id}glow)`} />
            {isDay ? <Circle r={30} fill={`url(#${id}sun)`} /> : <Moon {...moon} radius={27} />}
          </G>
        )}
        {condition === 'mostlyClear' && cloud(52, 100, 0.55, 0.9)}
        {group === 'partly' && cloud(8, 62, 0.4, 0.35)}
        {group === 'partly' && cloud(52, 108, 0.92)}
        {!isOpen && group !== 'fog' && (
          <G transform={`translate(0 ${group === 'cloudy' ? 24 : 0})`}>
            {cloud(10, 62, 0.72, 0.4)}
            {cloud(108, 50, 0.66, 0.5)}
            {cloud(48, 76, 1.12)}
          </G>
        )}
        {group === 'fog' && (
          <Path
            d="M58 52h92M34 68h74m16 0h44M50 84h108M72 100h30m16 0h26"
            stroke={top}
            strokeWidth={8}
            strokeLinecap="round"
            opacity={0.75}
          />
        )}
        {isWet && (
          <Path
            d={DROPS[condition] ?? RAIN}
            stroke={group === 'ice' ? colors.ice : colors.water}
            strokeWidth={1.8}
            strokeLinecap="round"
            opacity={0.85}
          />
        )}
        {group === 'snow' && <Path d={FLAKES} stroke={colors.text} strokeWidth={1.4} strokeLinecap="round" />}
        {(group === 'ice' || condition === 'hail') && <Path d={PELLETS} fill={colors.text} />}
        {group === 'thunder' && <Path d={BOLT} fill={colors.sun} />}
      </Svg>
    );
  },
);
