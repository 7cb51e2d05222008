// JSDoc cannot extend another module's interfaces.
import 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the gate on every route that is not public. */
    userId: string;
    sessionId: string;
    /** Whose allowances the request uses. Set on the routes that need a subscription. */
    payer: string;
  }
  interface FastifyContextConfig {
    /** Who may call the route. Without it, only a subscriber may. A route with `pass` checks a signature itself. */
    access?: 'public' | 'session' | 'pass';
  }
}
