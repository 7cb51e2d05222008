// Draws the view trees that the two libraries hand to the phones.
/** @import { Entry } from '../../../src/services/weather/widgets/timeline.js' */
/** @import { IconName } from '../../../src/screens/Widgets/parts' */
import { buildWidgetTree } from 'react-native-android-widget/lib/module/api/build-widget-tree';
import { svgOf, viewsOf } from '../../../src/screens/Widgets/android';
import { layout, SYMBOLS, timelinesOf } from '../../../src/screens/Widgets/iphone';
import { drawAndroid } from './linearLayout';
import { drawSwiftUi } from './swiftUi';

/** In points, on an iPhone 15. */
const IPHONE = /** @type {const} */ ([
  ['Weather', 'systemSmall', 158, 158],
  ['Plan', 'systemSmall', 158, 158],
  ['Weather', 'systemMedium', 338, 158],
  ['Weather', 'accessoryInline', 234, 26],
  ['Weather', 'accessoryRectangular', 160, 72],
  ['Weather', 'accessoryCircular', 72, 72],
]);

const ANDROID = /** @type {const} */ ([
  ['Weather', 158, 176],
  ['Plan', 158, 176],
  ['Hours', 338, 176],
]);

/** A browser has none of Apple's symbols, so Android's icon of the same name stands for each. */
const ICONS = Object.fromEntries(
  Object.entries(SYMBOLS).map(([name, symbol]) => [
    symbol,
    svgOf(/** @type {IconName} */ (name), 'currentColor'),
  ]),
);

/**
 * @param {Document} page
 * @param {Entry[]} entries
 */
export async function drawLikeness(page, entries) {
  const byId = (/** @type {string} */ id) => /** @type {any} */ (page.getElementById(id));
  const timelines = await timelinesOf(entries);
  // The widgets' runtime replaces globals such as Text, so it has a frame of its own.
  const runtime = byId('runtime').contentWindow;
  runtime.__expoWidgetLayout = runtime.eval(`(${layout})`);

  /**
   * @param {string} name
   * @param {number[]} size
   * @param {HTMLElement} view
   */
  function framed(name, [width, height], view) {
    const link = Object.assign(page.createElement('a'), { target: 'app', className: 'widget', title: name });
    link.href = String(view.dataset.link).replace('aiweather://', '/');
    link.ariaLabel = view.ariaLabel;
    link.style.cssText = `width:${width}px;height:${height}px`;
    link.append(view);
    return link;
  }

  const slider = byId('time');
  function draw() {
    const index = Number(slider.value);
    const minutes = (entries[index].time - entries[0].time) / 60_000;
    byId('when').textContent = index
      ? `${Math.floor(minutes / 60)} h ${Math.floor(minutes % 60)} min later`
      : 'Now';
    byId('iphone').replaceChildren(
      ...IPHONE.map(([name, widgetFamily, ...size]) => {
        const tree = runtime.__expoWidgetRender(timelines[name][index].props, {
          widgetFamily,
          widgetContentMargins: {},
        });
        return framed(`${name} ${widgetFamily}`, size, drawSwiftUi(tree, ICONS));
      }),
    );
    const views = viewsOf([entries[index]]);
    byId('android').replaceChildren(
      ...ANDROID.map(([name, ...size]) =>
        framed(`${name} android`, size, drawAndroid(buildWidgetTree(views[name]()))),
      ),
    );
  }
  Object.assign(slider, { max: entries.length - 1, oninput: draw });
  draw();
}
