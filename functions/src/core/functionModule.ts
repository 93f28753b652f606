import type { CallableOptions } from 'firebase-functions/https';
import type { ServerDependencies } from '../dependencies';
import type { Endpoint } from './endpoint';

/** Deployable Cloud Functions by name. */
export type CloudFunctions = Record<string, unknown>;

/** The Cloud Functions of one topic. */
export interface FunctionModule {
  endpoints: Endpoint[];
  /** Runtime options, such as memory, by endpoint name. */
  endpointOptions?: Record<string, CallableOptions>;
  /** Creates the HTTP, scheduled and Firestore-triggered functions. */
  createTriggers?(dependencies: ServerDependencies): CloudFunctions;
}
