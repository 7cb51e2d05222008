/** @import { Reader } from '../../services/weather/types.js' */
/** @import { layOut } from './geometry' */
import { memo } from 'react';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import { formatHour } from '../../services/weather/time.js';
import { formatTemp } from '../../services/weather/units.js';
import { colors } from '../theme';
import { FONT_FAMILY } from '../typeface';
import { ROWS } from './geometry';

/** Each kind has a shape of its own, for a reader who cannot tell the tints apart. */
const BAR_LOOKS = {
  rain: { rx: 1.5, fill: colors.water },
  snow: { rx: 6, fill: colors.text },
  ice: { fill: 'none', stroke: colors.ice, strokeWidth: 2 },
};

const BOLT = 'l-5 8h4l-2 6 7-9h-4l2-5z';

/**
 * The extra step of no length makes a lone hour a dot.
 * @param {{ x: number, y: number | null }[]} points
 */
const pathOf = (points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y?.toFixed(1)}`).join('L')}l0 0`;

/**
 * Along the top of a line's band, and back along its bottom.
 * @param {{ x: number, y: number | null, reach: number }[]} points
 */
const outlineOf = (points) =>
  pathOf([
    ...points.map(({ x, y, reach }) => ({ x, y: Number(y) - reach })),
    ...points.map(({ x, y, reach }) => ({ x, y: Number(y) + reach })).reverse(),
  ]);

export const Drawing = memo(
  /** @param {{ layout: ReturnType<typeof layOut>, width: number, reader: Reader }} props */
  function Drawing({ layout, width, reader }) {
    const { nights, freezing, lines, labelled, bars, thunder, nowX } = layout;
    return (
      <Svg width={width} height={ROWS.height}>
        {nights.map(({ x, right }) => (
          <Rect
            key={x}
            testID="night"
            x={x}
            width={right - x}
            height={ROWS.floor}
            rx={8}
            fill={colors.track}
          />
        ))}
        <Line x2={width} y1={ROWS.floor} y2={ROWS.floor} stroke={colors.line} />
        {freezing && (
          <Line
            testID="freezing"
            x2={width}
            y1={freezing.y}
            y2={freezing.y}
            stroke={colors.ice}
            strokeDasharray="3 4"
          />
        )}
        {bars.map(({ start, shape, ...box }) => (
          <Rect
            key={start}
            testID={`${shape} bar`}
            {...box}
            {...BAR_LOOKS[shape]}
            opacity={start < reader.now ? 0.4 : 1}
          />
        ))}
        {thunder.map((x) => (
          <Path
            key={x}
            d={`M${x + 1} ${ROWS.barsTop - 8}${BOLT}`}
            fill={colors.sun}
            stroke={colors.ground}
            strokeWidth={0.75}
          />
        ))}
        {lines
          .filter((points) => points.some(({ reach }) => reach))
          .map((points) => (
            <Path key={points[0].x} testID="band" d={outlineOf(points)} fill={colors.sun} opacity={0.2} />
          ))}
        {lines.map((points) => (
          <Path
            key={points[0].x}
            testID="line"
            d={pathOf(points)}
            fill="none"
            stroke={colors.sun}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {nowX !== null && (
          <Line x1={nowX} x2={nowX} y2={ROWS.floor} stroke={colors.muted} strokeDasharray="2 3" />
        )}
        <G fontFamily={FONT_FAMILY} textAnchor="middle">
          {freezing && (
            <Text x={freezing.labelX} y={freezing.labelY} fontSize={11} fill={colors.ice}>
              Freezing
            </Text>
          )}
          {labelled.map(({ hour, x, y }) => (
            <G key={hour.start}>
              {y !== null && (
                <Text x={x} y={y - 8} fontSize={13} fontWeight="600" fill={colors.text}>
                  {formatTemp(hour.temp, reader)}
                </Text>
              )}
              <Text x={x} y={ROWS.height - 4} fontSize={11} fill={colors.muted}>
                {formatHour(hour.start, reader.zone, reader.hour12).replace(/:00$| (?=.M)|M$/g, '')}
              </Text>
            </G>
          ))}
        </G>
      </Svg>
    );
  },
);
