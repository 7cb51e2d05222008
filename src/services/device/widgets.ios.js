import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createWidget } from 'expo-widgets';

const TASK = 'refresh-widgets';

/** In minutes. The phone decides when the task really runs, and may wait for hours. */
const AT_MOST_EVERY = 30;

/**
 * Must be called as the app's code loads, since the phone may have started it only for this.
 * @param {() => Promise<unknown>} refresh
 */
export const onWidgetRefresh = (refresh) =>
  defineTask(TASK, () => refresh().then(() => BackgroundTaskResult.Success));

/**
 * An iPhone's widget replays what it is given here, and never runs the app.
 * @template {object} Props
 * @param {Record<string, { date: Date, props: Props }[]>} timelines By the widgets' names in app.config.js.
 * @param {Parameters<typeof createWidget<Props>>[1]} layout
 */
export async function storeTimelines(timelines, layout) {
  for (const [name, entries] of Object.entries(timelines)) createWidget(name, layout).updateTimeline(entries);
  // Where the phone refuses background work, the timelines still stand.
  await registerTaskAsync(TASK, { minimumInterval: AT_MOST_EVERY }).catch(() => {});
}
