// Stands in for the phones' widgets. They show only while the app runs inside the page at /sandbox/widgets.
const page = parent !== window && parent.document.getElementById('widgets') ? parent.document : null;

/** @type {typeof import('../../../src/services/device/widgets.ios').onWidgetRefresh} */
export const onWidgetRefresh = (refresh) => {
  const button = page?.getElementById('refresh');
  if (button) button.onclick = refresh;
};

/** @type {typeof import('../../../src/screens/Widgets/show.ios').showWidgets} */
export const showWidgets = async (entries) =>
  page && (await import('./likeness')).drawLikeness(page, [...entries]);
