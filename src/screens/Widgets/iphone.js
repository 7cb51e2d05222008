// The views in SwiftUI's terms.
/** @import { JSX } from 'react' */
/** @import { WidgetEnvironment, WidgetFamily } from 'expo-widgets' */
/** @import { Entry } from '../../services/weather/widgets/timeline.js' */
/** @import { IconName, Part, WidgetView } from './parts' */
import { mediumView, planView, smallView } from './homeScreen';
import { circularView, inlineView, rectangularView } from './lockScreen';
import { MARGIN } from './parts';

/** @type {Record<IconName, import('sf-symbols-typescript').SFSymbols4_0>} */
export const SYMBOLS = {
  sun: 'sun.max',
  moon: 'moon',
  cloudSun: 'cloud.sun',
  cloudMoon: 'cloud.moon',
  cloud: 'cloud',
  fog: 'cloud.fog',
  drizzle: 'cloud.drizzle',
  rain: 'cloud.rain',
  heavyRain: 'cloud.heavyrain',
  snow: 'snowflake',
  ice: 'cloud.sleet',
  thunder: 'cloud.bolt',
  warning: 'exclamationmark.triangle',
  refresh: 'arrow.clockwise',
  plan: 'calendar',
};

/**
 * The views are one string of JSON, since the phone stores props in a property list, which cannot hold null.
 * @typedef {{ views?: string }} Props
 */

/** @typedef {{ symbols: typeof SYMBOLS, margin: number } & Partial<Record<WidgetFamily, WidgetView>>} Views */

/** @type {(entry: Entry, views: Partial<Views>) => { date: Date, props: Props }} */
const stored = ({ time }, views) => ({
  date: new Date(time),
  props: { views: JSON.stringify({ symbols: SYMBOLS, margin: MARGIN, ...views }) },
});

/**
 * Working out an entry takes a few milliseconds, so taps are let through between them.
 * @param {Iterable<Entry>} entries
 */
export async function timelinesOf(entries) {
  /** @type {Record<'Weather' | 'Plan', ReturnType<typeof stored>[]>} */
  const timelines = { Weather: [], Plan: [] };
  for (const entry of entries) {
    timelines.Weather.push(
      stored(entry, {
        systemSmall: smallView(entry),
        systemMedium: mediumView(entry),
        accessoryInline: inlineView(entry),
        accessoryCircular: circularView(entry),
        accessoryRectangular: rectangularView(entry),
      }),
    );
    timelines.Plan.push(stored(entry, { systemSmall: planView(entry) }));
    await new Promise((resolve) => setTimeout(resolve));
  }
  return timelines;
}

/**
 * Babel turns this function into a string, which the widget runs apart from the app. So it can use nothing from
 * outside itself, and finds SwiftUI among its globals.
 * @param {Props} props Empty until the app has stored a timeline.
 * @param {WidgetEnvironment} environment
 * @returns {JSX.Element}
 */
export function layout(props, environment) {
  'widget';
  /** @type {typeof import('@expo/ui/swift-ui') & typeof import('@expo/ui/swift-ui/modifiers')} */
  const ui = /** @type {any} */ (globalThis);
  const family = environment.widgetFamily;
  const clear = ui.containerBackground('clear', 'widget');
  if (!props.views) return <ui.Text modifiers={[ui.padding({ all: 4 }), clear]}>Open the app</ui.Text>;

  /** @type {Views} */
  const views = JSON.parse(props.views);
  const view = /** @type {WidgetView} */ (views[family]);
  // In the other modes the phone gives everything one tint, and a fill would hide the words on it.
  const hasColours = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const ALL_ROOM = 10000;
  const sides = /** @type {const} */ ({ start: 'leading', center: 'center', end: 'trailing' });

  /** @type {(part: Part) => JSX.Element} */
  const draw = (part) => {
    if (part.type === 'space') return <ui.Spacer minLength={0} />;
    if (part.type === 'icon')
      return (
        <ui.Image
          systemName={views.symbols[part.name]}
          size={part.size * 0.8}
          color={part.color}
          modifiers={[ui.frame({ height: part.size })]}
        />
      );
    const side = part.type === 'column' ? sides[part.align] : 'leading';
    const room = part.grows ? [ui.frame({ maxWidth: ALL_ROOM, alignment: side })] : [];
    if (part.type === 'row')
      return (
        <ui.HStack spacing={part.gap} modifiers={room}>
          {part.children.map(draw)}
        </ui.HStack>
      );
    if (part.type !== 'text')
      return (
        <ui.VStack spacing={part.gap} alignment={side} modifiers={room}>
          {part.children.map(draw)}
        </ui.VStack>
      );

    const fill = hasColours && part.fill;
    const modifiers = [
      ui.font({ size: part.size, weight: part.weight }),
      ui.foregroundStyle(part.fill && !fill ? part.fill : part.color),
      ui.lineLimit(part.lines),
      ui.minimumScaleFactor(0.75),
      ui.multilineTextAlignment(part.isRight ? 'trailing' : 'leading'),
      ui.privacySensitive(part.isPrivate === true),
    ];
    const pill = fill
      ? [ui.padding({ horizontal: 8, vertical: 1 }), ui.background(fill), ui.clipShape('capsule')]
      : [];
    return <ui.Text modifiers={modifiers.concat(pill, room)}>{part.text}</ui.Text>;
  };

  const about = [
    ui.widgetURL(view.link),
    ui.accessibilityElement('ignore'),
    ui.accessibilityLabel(view.label),
  ];
  if (family === 'accessoryInline')
    return <ui.HStack modifiers={about.concat(clear)}>{draw(view.body)}</ui.HStack>;
  if (family === 'accessoryCircular')
    return (
      <ui.ZStack modifiers={about.concat(clear)}>
        <ui.AccessoryWidgetBackground />
        {draw(view.body)}
      </ui.ZStack>
    );

  const whole = ui.frame({ maxWidth: ALL_ROOM, maxHeight: ALL_ROOM, alignment: 'leading' });
  if (!view.sky) return <ui.ZStack modifiers={about.concat(whole, clear)}>{draw(view.body)}</ui.ZStack>;
  /** @type {Parameters<typeof ui.containerBackground>[0]} */
  const sky = {
    type: 'linearGradient',
    colors: view.sky.slice(),
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 0, y: 1 },
  };
  // iOS 16 has neither content margins nor a container's background.
  const behind = environment.widgetContentMargins
    ? ui.containerBackground(sky, 'widget')
    : ui.background(sky);
  return (
    <ui.ZStack modifiers={about.concat(ui.padding({ all: views.margin }), whole, behind)}>
      {draw(view.body)}
    </ui.ZStack>
  );
}
