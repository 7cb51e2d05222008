/**
 * FCM's errors, by their documented codes: the HTTP status, Google's own status, and whether the code is in the reply.
 * @type {Record<string, [httpStatus: number, status: string, hasCode: boolean]>}
 */
export const FCM_ERRORS = {
  INVALID_ARGUMENT: [400, 'INVALID_ARGUMENT', true],
  UNAUTHENTICATED: [401, 'UNAUTHENTICATED', false],
  THIRD_PARTY_AUTH_ERROR: [401, 'UNAUTHENTICATED', true],
  SENDER_ID_MISMATCH: [403, 'PERMISSION_DENIED', true],
  UNREGISTERED: [404, 'NOT_FOUND', true],
  NOT_FOUND: [404, 'NOT_FOUND', false],
  QUOTA_EXCEEDED: [429, 'RESOURCE_EXHAUSTED', true],
  INTERNAL: [500, 'INTERNAL', true],
  UNAVAILABLE: [503, 'UNAVAILABLE', true],
};

/** @typedef {{ status: number, body: unknown, headers?: Record<string, string> }} Reply */

/**
 * @param {string} errorCode
 * @param {string} [message]
 * @returns {Reply}
 */
export function fcmError(errorCode, message = 'The stand-in was told to fail') {
  const [code, status, hasCode] = FCM_ERRORS[errorCode];
  const details = hasCode
    ? [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }]
    : undefined;
  return { status: code, body: { error: { code, message, status, details } } };
}
