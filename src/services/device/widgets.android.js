import { registerWidgetTaskHandler } from 'react-native-android-widget/lib/module/api/register-widget-task-handler';
import { requestWidgetUpdate } from 'react-native-android-widget/lib/module/api/request-widget-update';

/** @type {typeof import('./widgets.ios').onWidgetRefresh} */
export const onWidgetRefresh = (refresh) =>
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== 'WIDGET_DELETED') await refresh();
  });

/**
 * Redraws each of them that is on the home screen. An Android widget is a picture, which stays until the next.
 * @param {Record<string, () => import('react').JSX.Element>} views By the widgets' names in app.config.js.
 */
export const drawWidgets = (views) =>
  Promise.all(
    Object.entries(views).map(([widgetName, renderWidget]) =>
      requestWidgetUpdate({ widgetName, renderWidget }),
    ),
  );
