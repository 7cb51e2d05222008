// The small widget in the three forms of an iPhone's lock screen, which the phone draws in one colour.
/** @import { Entry } from '../../services/weather/widgets/timeline.js' */
/** @import { WidgetView } from './parts' */
import { NOTICES } from '../../services/weather/widgets/timeline.js';
import { aboutWeather, skyIcon } from './homeScreen';
import { column, icon, row, text } from './parts';

const strong = /** @type {const} */ ({ weight: 'semibold' });

/**
 * @param {Entry['weather']} weather
 * @param {number} size
 */
function iconFor({ story, figures }, size) {
  if (story?.warning) return icon('warning', size);
  return figures ? skyIcon(figures, size) : icon('refresh', size);
}

/** @param {Entry['weather']} weather */
const shortNotice = ({ notice }) => (notice === NOTICES.outOfDate ? 'Out of date' : 'Open the app');

/**
 * @param {Entry} entry
 * @returns {WidgetView}
 */
export function inlineView({ weather, weather: { story, figures } }) {
  const usual = figures && `${figures.temp} ${story?.brief ?? figures.sky}`;
  const words = story?.warning ? story.brief : (usual ?? shortNotice(weather));
  return { ...aboutWeather(weather), body: row([iconFor(weather, 14), text(words, 15)]) };
}

/**
 * @param {Entry} entry
 * @returns {WidgetView}
 */
export const circularView = ({ weather, weather: { figures } }) => ({
  ...aboutWeather(weather),
  body: column(
    [
      iconFor(weather, 15),
      figures ? text(figures.temp, 19, strong) : text(shortNotice(weather), 10),
      figures && row([icon('refresh', 7), text(figures.age.clock, 9)], { gap: 2 }),
    ],
    { align: 'center' },
  ),
});

/**
 * @param {Entry} entry
 * @returns {WidgetView}
 */
export function rectangularView({
  weather,
  weather: { story, figures, notice = '' },
  plan: { next, verdict },
}) {
  const plan = next?.unnamed && verdict && !story?.warning && `${next.unnamed} · ${verdict.name}`;
  const lines = plan || !figures ? 2 : 3;
  return {
    ...aboutWeather(weather),
    body: column([
      figures &&
        row(
          [
            text(`${figures.temp} ${figures.sky}`, 14, { ...strong, grows: true }),
            icon('refresh', 8),
            text(figures.age.clock, 10),
          ],
          { gap: 2 },
        ),
      story && text(story.title, 13, { lines, ...(story.warning && strong) }),
      figures ? plan && text(plan, 13) : text(notice, 13, { lines: 2 }),
    ]),
  };
}
