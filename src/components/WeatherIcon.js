/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { Condition } from '../services/weather/types.js' */
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import { CONDITIONS } from '../services/weather/conditions.js';
import { colors } from './theme';

/** @typedef {[icon: LucideIcon, color: string]} Look */

/** @param {Condition} condition @param {boolean} isDay @returns {Look} */
function lookOf(condition, isDay) {
  switch (CONDITIONS[condition].group) {
    case 'clear':
      return isDay ? [Sun, colors.sun] : [Moon, colors.text];
    case 'partly':
      return isDay ? [CloudSun, colors.sun] : [CloudMoon, colors.text];
    case 'cloudy':
      return [Cloud, colors.text];
    case 'fog':
      return [CloudFog, colors.muted];
    case 'rain':
      return [
        condition === 'drizzle' ? CloudDrizzle : condition === 'heavyRain' ? CloudRainWind : CloudRain,
        colors.water,
      ];
    case 'snow':
      return [Snowflake, colors.text];
    case 'ice':
      return [CloudHail, colors.ice];
    case 'thunder':
      return [CloudLightning, colors.sun];
  }
}

/** An unknown sky keeps its space and shows nothing. @param {{ condition: Condition | null, isDay?: boolean, size?: number }} props */
export function WeatherIcon({ condition, isDay = true, size = 24 }) {
  if (!condition) return <View style={{ width: size, height: size }} />;
  const [Icon, color] = lookOf(condition, isDay);
  return <Icon size={size} color={color} strokeWidth={size > 48 ? 1.3 : 1.9} />;
}
