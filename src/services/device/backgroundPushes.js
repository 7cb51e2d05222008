/**
 * Only Android runs the app for a push that comes while it is closed.
 * @param {() => Promise<unknown>} _listener
 */
export const onBackgroundPush = (_listener) => {};
