/** @import { DayDetail } from '../../services/weather/outlook/dayDetail.js' */
/** @import { MeasureId } from '../../services/weather/measures.js' */
/** @import { HourView } from '../../services/weather/outlook/hours.js' */
/** @import { Reader } from '../../services/weather/types.js' */
import Droplets from 'lucide-react-native/icons/droplets';
import Flower from 'lucide-react-native/icons/flower';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Wind from 'lucide-react-native/icons/wind';
import { Text } from '../../components/Text';
import { Tile, Tiles } from '../../components/Tile';
import { tilesOf } from '../../services/weather/dayTiles.js';
import { UNKNOWN } from '../../services/weather/units.js';

const ICONS = {
  rain: Droplets,
  snow: Snowflake,
  wind: Wind,
  uv: Sun,
  pollen: Flower,
  sun: Sunrise,
  night: Moon,
};

/** @type {Partial<Record<keyof typeof ICONS, MeasureId>>} */
const CHARTS = { rain: 'temp', snow: 'temp', wind: 'wind', uv: 'uv', pollen: 'pollen' };

/** @param {{ day: DayDetail, hours: HourView[], reader: Reader, onChart?: (id: MeasureId) => void }} props */
export const DayTiles = ({ day, hours, reader, onChart }) => (
  <Tiles>
    {tilesOf(day, reader, hours).map(({ topic, title, figure, lines }) => {
      const chart = CHARTS[topic];
      const known = lines.flatMap((line) => line || []);
      const spoken = [figure, ...known].map((words) => words.replace(UNKNOWN, 'unknown'));
      return (
        <Tile
          key={topic}
          icon={ICONS[topic]}
          title={title}
          spoken={spoken}
          onPress={onChart && chart && (() => onChart(chart))}
        >
          <Text variant="reading">{figure}</Text>
          {known.map((line) => (
            <Text key={line} variant="caption" tone="muted">
              {line}
            </Text>
          ))}
        </Tile>
      );
    })}
  </Tiles>
);
