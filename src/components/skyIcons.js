/** @import { Condition } from '../services/weather/types.js' */
import { __iconNode as cloud } from 'lucide-react-native/icons/cloud';
import { __iconNode as drizzle } from 'lucide-react-native/icons/cloud-drizzle';
import { __iconNode as fog } from 'lucide-react-native/icons/cloud-fog';
import { __iconNode as ice } from 'lucide-react-native/icons/cloud-hail';
import { __iconNode as thunder } from 'lucide-react-native/icons/cloud-lightning';
import { __iconNode as cloudMoon } from 'lucide-react-native/icons/cloud-moon';
import { __iconNode as rain } from 'lucide-react-native/icons/cloud-rain';
import { __iconNode as heavyRain } from 'lucide-react-native/icons/cloud-rain-wind';
import { __iconNode as cloudSun } from 'lucide-react-native/icons/cloud-sun';
import { __iconNode as moon } from 'lucide-react-native/icons/moon';
import { __iconNode as snow } from 'lucide-react-native/icons/snowflake';
import { __iconNode as sun } from 'lucide-react-native/icons/sun';
import { CONDITIONS } from '../services/weather/conditions.js';
import { colors } from './theme';

/** @typedef {typeof sun} Shapes */

export const WEATHER_SHAPES = {
  sun,
  moon,
  cloudSun,
  cloudMoon,
  cloud,
  fog,
  drizzle,
  rain,
  heavyRain,
  snow,
  ice,
  thunder,
};

/**
 * @param {Condition} condition
 * @param {boolean} isDay
 * @returns {[name: keyof typeof WEATHER_SHAPES, color: string]}
 */
export function iconOf(condition, isDay) {
  switch (CONDITIONS[condition].group) {
    case 'clear':
      return isDay ? ['sun', colors.sun] : ['moon', colors.text];
    case 'partly':
      return isDay ? ['cloudSun', colors.sun] : ['cloudMoon', colors.text];
    case 'cloudy':
      return ['cloud', colors.text];
    case 'fog':
      return ['fog', colors.muted];
    case 'rain':
      return [condition === 'drizzle' || condition === 'heavyRain' ? condition : 'rain', colors.water];
    case 'snow':
      return ['snow', colors.text];
    case 'ice':
      return ['ice', colors.ice];
    case 'thunder':
      return ['thunder', colors.sun];
  }
}
