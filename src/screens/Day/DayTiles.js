/** @import { DayDetail } from '../../services/weather/outlook/dayDetail.js' */
/** @import { Reader } from '../../services/weather/types.js' */
import Droplets from 'lucide-react-native/icons/droplets';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Wind from 'lucide-react-native/icons/wind';
import { Text } from '../../components/Text';
import { Tile, Tiles } from '../../components/Tile';
import { tilesOf } from '../../services/weather/dayTiles.js';
import { UNKNOWN } from '../../services/weather/units.js';

const ICONS = { rain: Droplets, snow: Snowflake, wind: Wind, uv: Sun, sun: Sunrise, night: Moon };

/** @param {{ day: DayDetail, reader: Reader }} props */
export const DayTiles = ({ day, reader }) => (
  <Tiles>
    {tilesOf(day, reader).map(({ topic, title, figure, lines }) => {
      const known = lines.flatMap((line) => line || []);
      const spoken = [figure, ...known].map((words) => words.replace(UNKNOWN, 'unknown'));
      return (
        <Tile key={topic} icon={ICONS[topic]} title={title} spoken={spoken}>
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
