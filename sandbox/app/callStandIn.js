/**
 * Calls local mode's stand-ins.
 * @param {string} path
 * @param {object} [body]
 */
export async function callStandIn(path, body) {
  const init = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`/sandbox${path}`, init);
  const reply = response.status === 204 ? null : await response.json();
  if (!response.ok) throw Object.assign(new Error(reply.message), { code: reply.code });
  return reply;
}
