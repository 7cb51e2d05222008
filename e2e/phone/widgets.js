// The native halves of both widget libraries, built from their source. The iPhone's layout runs in its real runtime.
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { jest } from '@jest/globals';
import { AppRegistry, Platform } from 'react-native';
import { emitter } from './common';

const appGroup = new Map();

/** UserDefaults stops the app at anything that a property list cannot hold. */
function checkStorable(value) {
  if (value === null || value === undefined) throw new Error('Attempt to insert non-property list object');
  if (typeof value === 'object') Object.values(value).forEach(checkStorable);
}

export const widgetKit = {
  Widget: function Widget(name, layout) {
    this.updateTimeline = (timeline) => {
      checkStorable(timeline);
      if (!timeline.every(({ timestamp }) => Number.isInteger(timestamp)))
        throw new Error('Not a whole timestamp');
      appGroup.set(name, { layout, timeline });
    };
  },
};

const tasks = new Set();
let finishTask;

export const taskManager = {
  ...emitter(),
  EVENT_NAME: 'TaskManager.executeTask',
  // An Expo module is its own emitter.
  __expo_module_name__: 'ExpoTaskManager',
  isTaskRegisteredAsync: async (name) => tasks.has(name),
  notifyTaskFinishedAsync: async (_name, { result }) => finishTask(result),
};

export const backgroundTask = {
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name) => void tasks.add(name),
};

const headless = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const pictures = new Map();
const ANDROID_WIDGETS = ['Weather', 'Hours', 'Plan'];

export const launcher = {
  getWidgetInfo: async (widgetName) =>
    ANDROID_WIDGETS.includes(widgetName)
      ? [{ widgetName, widgetId: ANDROID_WIDGETS.indexOf(widgetName) }]
      : [],
  drawWidgetById: ({ light }, widgetName) => void pictures.set(widgetName, light),
};

/** Runs the app's background task as the phone does. */
export function wakeForWidgets() {
  if (Platform.OS === 'android') {
    const [, provide] = headless.mock.calls.find(([name]) => name === 'RNWidgetBackgroundTask');
    return Promise.all(
      ANDROID_WIDGETS.map((widgetName) => provide()({ widgetName, widgetAction: 'WIDGET_UPDATE' })),
    );
  }
  const finished = new Promise((resolve) => (finishTask = resolve));
  taskManager.emit(taskManager.EVENT_NAME, { executionInfo: { taskName: [...tasks][0] } });
  return finished;
}

let runtime;

/** The tree that an iPhone would draw. */
export function renderOnIphone(layout, props, environment) {
  if (!runtime)
    runInContext(readFileSync('dist/web/widget-runtime.js', 'utf8'), (runtime = createContext({})));
  runtime.__expoWidgetLayout = runInContext(`(${layout})`, runtime);
  return JSON.parse(JSON.stringify(runtime.__expoWidgetRender(props, environment)));
}

export const nodesOf = (node) => [
  node,
  ...[node.children ?? node.props.children ?? []].flat().flatMap(nodesOf),
];

const IPHONE_WIDGETS = [
  ['Weather', 'systemSmall'],
  ['Weather', 'systemMedium'],
  ['Plan', 'systemSmall'],
  ['Weather', 'accessoryInline'],
  ['Weather', 'accessoryCircular'],
  ['Weather', 'accessoryRectangular'],
];

function iphoneTrees(time, environment) {
  return IPHONE_WIDGETS.map(([name, widgetFamily]) => {
    const { layout, timeline } = appGroup.get(name);
    const { props } = timeline.findLast(({ timestamp }) => timestamp <= time);
    return renderOnIphone(layout, props, { widgetFamily, ...environment });
  });
}

/** The small, medium and plan widgets as they stand, and on an iPhone those of the lock screen after them. */
export function shownWidgets(time = Date.now(), environment = { widgetContentMargins: {} }) {
  const trees =
    Platform.OS === 'ios'
      ? iphoneTrees(time, environment)
      : ANDROID_WIDGETS.map((name) => pictures.get(name));
  return trees.map((tree) => {
    const { modifiers = [], clickActionData, accessibilityLabel } = tree.props;
    return {
      tree,
      texts: nodesOf(tree).flatMap(({ props }) => props.text?.replaceAll('\u00a0', ' ') ?? []),
      link: clickActionData?.uri ?? modifiers.find(({ url }) => url).url,
      label: accessibilityLabel ?? modifiers.find(({ label }) => label).label,
    };
  });
}
