// The views in the terms of Android's widget library.
/** @import { JSX } from 'react' */
/** @import { HexColor } from 'react-native-android-widget' */
/** @import { Entry } from '../../services/weather/widgets/timeline.js' */
/** @import { IconName, Part, WidgetView } from './parts' */
import { __iconNode as plan } from 'lucide-react-native/icons/calendar-check';
import { __iconNode as refresh } from 'lucide-react-native/icons/refresh-cw';
import { __iconNode as warning } from 'lucide-react-native/icons/triangle-exclamation-point';
// The library's index would add its previews and set-up screens to the app.
import { FlexWidget } from 'react-native-android-widget/lib/module/widgets/FlexWidget';
import { SvgWidget } from 'react-native-android-widget/lib/module/widgets/SvgWidget';
import { TextWidget } from 'react-native-android-widget/lib/module/widgets/TextWidget';
import { WEATHER_SHAPES } from '../../components/skyIcons';
import { space } from '../../components/theme';
import { mediumView, planView, smallView } from './homeScreen';
import { MARGIN } from './parts';

const SHAPES = { ...WEATHER_SHAPES, plan, refresh, warning };
const WEIGHTS = /** @type {const} */ ({ light: '300', regular: '400', semibold: '600' });
const SIDES = /** @type {const} */ ({ start: 'flex-start', center: 'center', end: 'flex-end' });

const hex = (/** @type {string} */ color) => /** @type {HexColor} */ (color);

/**
 * @param {IconName} name
 * @param {string} color
 */
export function svgOf(name, color) {
  const shapes = SHAPES[name].map(
    ([tag, attributes]) =>
      `<${tag} ${Object.entries(attributes)
        .map(([key, value]) => `${key}="${value}"`)
        .join(' ')}/>`,
  );
  const stroke = `stroke="${color}" stroke-width="1.9" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" ${stroke}>${shapes.join('')}</svg>`;
}

/**
 * @param {Part} part
 * @param {number} [key]
 * @returns {JSX.Element}
 */
function draw(part, key) {
  if (part.type === 'space') return <FlexWidget key={key} style={{ flex: 1 }} />;
  if (part.type === 'icon')
    return (
      <SvgWidget
        key={key}
        svg={svgOf(part.name, part.color)}
        style={{ width: part.size, height: part.size }}
      />
    );
  if (part.type === 'text') {
    const pill = part.fill && { backgroundColor: hex(part.fill), borderRadius: 9, paddingHorizontal: 8 };
    const words = (
      <TextWidget
        key={key}
        text={part.text}
        maxLines={part.lines}
        truncate="END"
        // A picture cannot scroll or grow, so larger text would only be cut off.
        allowFontScaling={false}
        style={{
          fontSize: part.size,
          fontWeight: WEIGHTS[part.weight],
          color: hex(part.color),
          textAlign: part.isRight ? 'right' : 'left',
          ...pill,
        }}
      />
    );
    return part.grows ? (
      <FlexWidget key={key} style={{ flex: 1, width: 0 }}>
        {words}
      </FlexWidget>
    ) : (
      words
    );
  }
  // Android gives room to a part that grows only inside a parent that has taken all of its own.
  const isWide = part.children.some((child) => child.grows || child.type === 'space');
  const isTall = part.children.some((child) => child.type === 'space');
  return (
    <FlexWidget
      key={key}
      style={{
        flexDirection: part.type,
        alignItems: SIDES[part.align],
        flexGap: part.gap,
        ...(part.grows ? { flex: 1, width: 0 } : isWide && { width: 'match_parent' }),
        ...(isTall && { height: 'match_parent' }),
      }}
    >
      {part.children.map(draw)}
    </FlexWidget>
  );
}

/** @param {WidgetView} view */
const drawWhole = ({ body, link, label, sky: [from, to] = ['', ''] }) => (
  <FlexWidget
    clickAction="OPEN_URI"
    clickActionData={{ uri: link }}
    accessibilityLabel={label}
    style={{
      width: 'match_parent',
      height: 'match_parent',
      padding: MARGIN,
      borderRadius: space.radius,
      backgroundGradient: { from: hex(from), to: hex(to), orientation: 'TOP_BOTTOM' },
    }}
  >
    {draw(body)}
  </FlexWidget>
);

/**
 * Android replays no timeline, so each drawing takes the entry for now.
 * @param {Iterable<Entry>} entries
 */
export const viewsOf = ([entry]) => ({
  Weather: () => drawWhole(smallView(entry)),
  Hours: () => drawWhole(mediumView(entry)),
  Plan: () => drawWhole(planView(entry)),
});
