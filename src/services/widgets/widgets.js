// When the widgets are drawn.
/** @import { Entry } from '../weather/widgets/timeline.js' */
import { AppState } from 'react-native';
import { onBackgroundPush } from '../device/backgroundPushes';
import { now } from '../device/clock';
import { onWidgetRefresh } from '../device/widgets';
import { usePreferenceStore } from '../preferences';
import { queryClient } from '../queryClient';
import { useSession } from '../session';
import { floorTo, MINUTE } from '../weather/time.js';
import { timelineOf } from '../weather/widgets/timeline.js';
import { restoreWidgetPlaces, widgetData } from './held';
import { renewAll, renewOldForecasts } from './renewal';

/** New data comes in bursts, and at launch the screen goes first. */
const SETTLES_IN = 3000;

const SETTINGS = /** @type {const} */ (['widgetPlaceId', 'unsentSettings', 'hour12', 'phoneOffset']);

/**
 * Keeps the widgets in step with what the phone holds, while the app is open and whenever the phone wakes it for them.
 * @param {Promise<unknown>} launched
 * @param {(entries: Iterable<Entry>) => Promise<unknown>} show
 */
export function startWidgets(launched, show) {
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  let drawing = launched;

  /** One at a time, so that a drawing that began before a sign-out cannot land after it. */
  function draw() {
    clearTimeout(timer);
    timer = undefined;
    drawing = drawing
      .then(restoreWidgetPlaces)
      .then(() => show(timelineOf(widgetData(), floorTo(now(), MINUTE))))
      // A forecast that cannot be read must not leave the last account's weather, or stop later drawings.
      .catch(() => show(timelineOf(null, now())).catch(() => {}));
    return drawing;
  }

  function drawSoon() {
    timer ??= setTimeout(() => draw().then(renewOldForecasts), SETTLES_IN);
  }

  launched.then(() => {
    drawSoon();
    // Most replies only repeat the last, and the cache then keeps the data that it had.
    const lastData = new WeakMap();
    queryClient.getQueryCache().subscribe(({ query }) => {
      if (lastData.get(query) !== query.state.data) drawSoon();
      lastData.set(query, query.state.data);
    });
    usePreferenceStore.subscribe((state, before) => {
      if (SETTINGS.some((name) => state[name] !== before[name])) drawSoon();
    });
    useSession.subscribe(draw);
    // The widgets are about to be seen, and timers are about to stop.
    AppState.addEventListener('change', (state) => state === 'background' && draw());
  });

  /** @type {Promise<unknown> | null} */
  let refreshing = null;
  // Android asks once for each widget. The first drawing is for a phone whose time runs out before the replies come.
  const refresh = () =>
    (refreshing ??= draw()
      .then(renewAll)
      .then(draw)
      .finally(() => (refreshing = null)));
  onWidgetRefresh(refresh);
  // A warning should not stand in the tray beside a widget that says that all is calm.
  onBackgroundPush(refresh);
}
