/** @import { MeasureId } from '../../services/weather/measures.js' */
/** @import { Reader } from '../../services/weather/types.js' */
/** @import { layOut } from './geometry' */
import { memo } from 'react';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import { MEASURES } from '../../services/weather/measures.js';
import { formatHour } from '../../services/weather/time.js';
import { windDirection } from '../../services/weather/units.js';
import { colors } from '../theme';
import { FONT_FAMILY } from '../typeface';

/** @typedef {{ layout: ReturnType<typeof layOut>, reader: Reader }} Props */

/** @type {Record<MeasureId, string>} */
const TINTS = {
  ...{ temp: colors.sun, wind: colors.good, pressure: colors.ice, uv: colors.sun },
  ...{ air: colors.good, pollen: colors.sun, humidity: colors.water, visibility: colors.muted },
};

/** Each kind has a shape of its own, for a reader who cannot tell the tints apart. */
const BAR_LOOKS = {
  rain: { rx: 1.5, fill: colors.water, stroke: colors.water, strokeWidth: 0 },
  snow: { rx: 6, fill: colors.text, stroke: colors.text, strokeWidth: 0 },
  ice: { fill: 'none', stroke: colors.ice, strokeWidth: 2 },
};

const ONLY_POSSIBLE = { fill: 'none', strokeWidth: 1.2, strokeDasharray: '3 2' };

const BOLT = 'l-5 8h4l-2 6 7-9h-4l2-5z';
const ARROW = 'M0 6V-6m-4 4 4-4 4 4';

/**
 * A curve that is level at each point's height only where the values turn, and so never overshoots them.
 * The extra step of no length makes a lone hour a dot.
 * @param {[x: number, y: number | null][]} points
 */
function curveOf(points) {
  const ys = points.map(([, y]) => Number(y));
  const bends = ys.map((y, index) => {
    const [before, after] = [y - (ys[index - 1] ?? y), (ys[index + 1] ?? y) - y];
    return before * after > 0 ? (2 * before * after) / (before + after) / 3 : 0;
  });
  const steps = points.slice(1).map(([x], index) => {
    const third = (x - points[index][0]) / 3;
    const figures = [
      x - 2 * third,
      ys[index] + bends[index],
      x - third,
      ys[index + 1] - bends[index + 1],
      x,
      ys[index + 1],
    ];
    return `C${figures.map((figure) => figure.toFixed(1)).join(' ')}`;
  });
  return `${points[0][0].toFixed(1)} ${ys[0].toFixed(1)}${steps.join('')}l0 0`;
}

/**
 * Along the top of a line's band, and back along its bottom.
 * @param {Props['layout']['points']} points
 */
const outlineOf = (points) =>
  `M${curveOf(points.map(({ x, over }) => [x, over]))}L${curveOf([...points].reverse().map(({ x, under }) => [x, under]))}`;

/**
 * What lies behind the line.
 * @param {Pick<Props, 'layout'>} props
 */
const Ground = ({ layout: { marks, rows, width } }) =>
  marks && (
    <>
      {marks.nights.map(({ x, right }) => (
        <Rect key={x} testID="night" x={x} width={right - x} height={rows.floor} rx={8} fill={colors.track} />
      ))}
      <Line x2={width} y1={rows.floor} y2={rows.floor} stroke={colors.line} />
      {marks.freezing && (
        <Line
          testID="freezing"
          x2={width}
          y1={marks.freezing.y}
          y2={marks.freezing.y}
          stroke={colors.ice}
          strokeDasharray="3 4"
        />
      )}
      {marks.nowX !== null && (
        <Line x1={marks.nowX} x2={marks.nowX} y2={rows.floor} stroke={colors.muted} strokeDasharray="2 3" />
      )}
    </>
  );

/** @param {Props} props */
const Labels = ({ layout: { marks, rows, measure, width }, reader }) =>
  marks && (
    <G fontFamily={FONT_FAMILY} textAnchor="middle">
      {marks.thunder.map((x) => (
        <Path
          key={x}
          d={`M${x + 1} ${rows.barsTop - 8}${BOLT}`}
          fill={colors.sun}
          stroke={colors.ground}
          strokeWidth={0.75}
        />
      ))}
      {marks.freezing && (
        <Text x={marks.freezing.labelX} y={marks.freezing.labelY} fontSize={11} fill={colors.ice}>
          Freezing
        </Text>
      )}
      {marks.labelled.map(({ hour, x, y }) => {
        const label = y === null ? '' : MEASURES[measure].label(hour, reader);
        const fontSize = label.length > 4 || measure === 'pressure' ? 11 : 13;
        const half = 0.3 * fontSize * label.length;
        return (
          <G key={hour.start}>
            {y !== null && (
              <Text
                x={Math.min(Math.max(x, half), width - half)}
                y={y - 8}
                fontSize={fontSize}
                fontWeight="600"
                fill={colors.text}
              >
                {label}
              </Text>
            )}
            {measure === 'wind' && hour.windDir !== null && (
              <Path
                testID="direction"
                d={ARROW}
                transform={`translate(${x} ${rows.floor - 11}) rotate(${windDirection(hour.windDir).arrow})`}
                fill="none"
                stroke={colors.text}
                strokeWidth={1.5}
                strokeLinecap="round"
              />
            )}
            <Text x={x} y={rows.height - 4} fontSize={11} fill={colors.muted}>
              {formatHour(hour.start, reader.zone, reader.hour12).replace(/:00$| (?=.M)|M$/g, '')}
            </Text>
          </G>
        );
      })}
    </G>
  );

export const Drawing = memo(
  /** @param {Props} props */
  function Drawing({ layout, reader }) {
    const { width, rows, measure, lines, bars } = layout;
    return (
      <Svg width={width} height={rows.height}>
        <Ground layout={layout} />
        {bars.map(({ start, shape, isPossible, ...box }) => (
          <Rect
            key={start}
            testID={`${shape} bar`}
            {...box}
            {...BAR_LOOKS[shape]}
            {...(isPossible && ONLY_POSSIBLE)}
            opacity={start < reader.now ? 0.4 : 1}
          />
        ))}
        {lines
          .filter((points) => points.some(({ under, over }) => under !== over))
          .map((points) => (
            <Path key={points[0].x} testID="band" d={outlineOf(points)} fill={TINTS[measure]} opacity={0.2} />
          ))}
        {lines.map((points) => (
          <Path
            key={points[0].x}
            testID="line"
            d={`M${curveOf(points.map(({ x, y }) => [x, y]))}`}
            fill="none"
            stroke={TINTS[measure]}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        <Labels layout={layout} reader={reader} />
      </Svg>
    );
  },
);
