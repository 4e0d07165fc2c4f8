import type { FastifyInstance } from 'fastify';
import type { Listener, Services } from './context';
import type { Route } from './http/route';
import type { Job } from './jobs';

/** What a feature adds to the server. */
export interface ServerSlice {
  routes: Route[];
  listeners?: Listener[];
  jobs?: Job<never>[];
  /** For what is not an operation, such as a socket or a page. */
  extend?(app: FastifyInstance, services: Services): Promise<void>;
}
