import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../components/theme';

const BARS = [10, 18, 26, 16];

/** A sun behind a cloud whose rain falls as the rain line's bars. The app's icon is the same picture. */
export const Emblem = () => (
  <Svg width={168} height={168} viewBox="0 0 120 120" aria-hidden>
    <Circle cx={78} cy={36} r={22} fill={colors.sun} />
    <Path d="M35 78a17 17 0 0 1-2-33.9A23 23 0 0 1 77.5 48H83a15 15 0 0 1 0 30Z" fill={colors.text} />
    {BARS.map((height, index) => (
      <Rect key={index} x={34 + index * 14} y={84} width={8} height={height} rx={4} fill={colors.water} />
    ))}
  </Svg>
);
