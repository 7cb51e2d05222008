/** @import { FastifyReply, FastifyRequest } from 'fastify' */

/** @typedef {(reply: FastifyReply) => unknown} Interception The endpoint answers after it, unless it has replied. */

const FAULTS = {
  hang: () => new Promise(() => {}),
  /** @type {Interception} */
  fail: (reply) => reply.code(500).send(),
  /** @type {Interception} */
  rubbish: (reply) => reply.type('application/json').send('{"data":[{"lastTransa'),
};

/**
 * Counts the calls to a stand-in's endpoints, and lets a test make any of them fail.
 * @template {string} Name
 * @param {Name[]} names
 */
export function createFaults(names) {
  /** @type {Partial<Record<Name, keyof typeof FAULTS | Interception>>} */
  const faults = {};
  const calls = /** @type {Record<Name, number>} */ (Object.fromEntries(names.map((name) => [name, 0])));

  /**
   * The route options of one endpoint.
   * @param {Name} name
   */
  const endpoint = (name) => ({
    /**
     * @param {FastifyRequest} _request
     * @param {FastifyReply} reply
     */
    async preHandler(_request, reply) {
      calls[name] += 1;
      /** @type {keyof typeof FAULTS | Interception | undefined} */
      const fault = faults[name];
      await (typeof fault === 'string' ? FAULTS[fault] : fault)?.(reply);
    },
  });
  return { faults, calls, endpoint };
}
