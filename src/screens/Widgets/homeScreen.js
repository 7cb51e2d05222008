// The widgets of the home screen, for both phones.
/** @import { Story } from '../../services/weather/widgets/story.js' */
/** @import { Entry } from '../../services/weather/widgets/timeline.js' */
/** @import { Part, WidgetView } from './parts' */
import { iconOf } from '../../components/skyIcons';
import { colors, shaded, skyGradient, VERDICT_TONES, warningTint } from '../../components/theme';
import { isDangerToLife } from '../../services/weather/warnings.js';
import { column, icon, row, SPACE, text } from './parts';

/** @typedef {NonNullable<Entry['weather']['figures']>} Figures */

/** @type {WidgetView['sky']} */
const PLAIN = [colors.surface, colors.surface];

/** @type {WidgetView['sky']} */
const DANGER = ['#8E1B1B', '#B3261E'];

const STORY_COLORS = { wet: colors.water, hazard: colors.alarm, calm: colors.text, warning: colors.text };

/** A title of more signs than this takes a third line of the small widget, which is then not free for the detail. */
const TWO_LINES = 32;

const muted = { color: colors.muted };
const strong = /** @type {const} */ ({ weight: 'semibold' });

/** @param {(string | false | null | undefined)[]} parts */
const spoken = (parts) => parts.flatMap((part) => (part ? part.replace(/\.$/, '') : [])).join('. ');

/**
 * @param {Pick<Figures, 'condition' | 'isDay'>} weather
 * @param {number} size
 */
export function skyIcon({ condition, isDay }, size) {
  if (!condition) return text('—', size * 0.8, muted);
  const [name, color] = iconOf(condition, isDay);
  return icon(name, size, color);
}

/**
 * Where a tap leads, and what a screen reader hears.
 * @param {Entry['weather']} weather
 */
export function aboutWeather({ placeId, name, story, notice, figures }) {
  const warning = story?.warning && `warning?placeId=${placeId}&id=${encodeURIComponent(story.warning.id)}`;
  const now = figures && `${figures.temp}, ${figures.sky}. ${figures.highAndLow.join(', ')}`;
  return {
    link: `aiweather://${warning ?? (placeId ? `place/${placeId}` : '')}`,
    label: spoken([name, story?.title, story?.detail, now, figures?.age.text, notice]),
  };
}

/**
 * @param {Story} story
 * @param {Partial<import('./parts').TextPart>} options
 */
function storyTitle({ kind, title, warning }, options) {
  const color = warning && !isDangerToLife(warning) ? warningTint(warning).fill : STORY_COLORS[kind];
  return text(title, 13, { ...strong, color, ...options });
}

/**
 * @param {Entry['weather']} weather
 * @param {(figures: Figures) => Part} draw
 * @returns {WidgetView}
 */
function weatherView(weather, draw) {
  const { name = 'Ai Weather', story, notice = '', figures } = weather;
  const isDanger = story?.warning && isDangerToLife(story.warning);
  const sky = isDanger ? DANGER : figures ? shaded(skyGradient(...figures.backdrop)) : PLAIN;
  const body = figures
    ? draw(figures)
    : column(
        [
          text(name, 14, strong),
          SPACE,
          story ? storyTitle(story, { lines: 4 }) : icon('refresh', 20),
          text(notice, 12, { ...muted, lines: 2 }),
        ],
        { gap: 6 },
      );
  return { ...aboutWeather(weather), sky, body };
}

/** @param {Entry} entry */
export const smallView = ({ weather, weather: { name = '', story } }) =>
  weatherView(weather, (figures) =>
    column([
      text(name, 14, strong),
      row([text(figures.temp, 32, { weight: 'light', grows: true }), skyIcon(figures, 26)]),
      text(figures.highAndLow.join(' · '), 11, muted),
      SPACE,
      story && storyTitle(story, { lines: 3 }),
      story?.detail && story.title.length <= TWO_LINES && text(story.detail, 11, muted),
      text(figures.age.text, 10, muted),
    ]),
  );

/** @param {Figures['hours'][number]} hour */
const hourColumn = (hour) =>
  column(
    [
      text(hour.name, 10, muted),
      row([skyIcon(hour, 18), hour.chance && text(hour.chance, 9, { color: colors.water })], { gap: 2 }),
      text(hour.temp, 13, strong),
    ],
    { gap: 1, align: 'center', grows: true },
  );

/** @param {Entry} entry */
export const mediumView = ({ weather, weather: { name = '', story } }) =>
  weatherView(weather, (figures) =>
    column([
      row([text(name, 14, { ...strong, grows: true }), text(figures.age.text, 10, muted)], { gap: 8 }),
      row(
        [
          column([
            row([text(figures.temp, 32, { weight: 'light' }), skyIcon(figures, 24)], { gap: 6 }),
            text(figures.highAndLow.join(' · '), 11, muted),
          ]),
          column(
            [
              story ? storyTitle(story, { lines: 3, isRight: true }) : text(figures.sky, 13, strong),
              story?.detail && text(story.detail, 11, { ...muted, isRight: true }),
            ],
            { align: 'end', grows: true },
          ),
        ],
        { gap: 10 },
      ),
      SPACE,
      row(figures.hours.map(hourColumn), { gap: 0 }),
    ]),
  );

/**
 * @param {Entry} entry
 * @returns {WidgetView}
 */
export function planView({ plan: { next, verdict, notice = '' } }) {
  const fill = verdict && colors[VERDICT_TONES[verdict.level]];
  return {
    link: `aiweather://plans${next ? `?planId=${next.id}` : ''}`,
    label: spoken([
      next?.title,
      next?.placeName,
      next?.when,
      verdict?.name,
      verdict?.reason,
      verdict?.age.text,
      notice,
    ]),
    sky: PLAIN,
    body: column(
      [
        row([
          icon('plan', 13, colors.muted),
          text(next?.title ?? 'Your next plan', 12, { ...muted, isPrivate: Boolean(next), grows: true }),
        ]),
        next && text(next.when, 12, { ...strong, lines: 2 }),
        next &&
          row([
            verdict && text(verdict.name, 12, { ...strong, color: colors.ink, fill }),
            text(next.placeName, 11, { ...muted, grows: true }),
          ]),
        verdict && text(verdict.reason, 11, { lines: 3 }),
        SPACE,
        verdict ? text(verdict.age.text, 10, muted) : text(notice, 12, { ...muted, lines: 2 }),
      ],
      { gap: 2 },
    ),
  };
}
