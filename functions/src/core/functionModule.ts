import type { HttpsOptions } from 'firebase-functions/https';
import type { ServerDependencies } from '../dependencies';
import type { Endpoint } from './endpoint';

/** Deployable Cloud Functions by name. */
export type CloudFunctions = Record<string, unknown>;

/** Runtime options, such as memory and secrets, by function name. */
export type FunctionOptions = Record<string, HttpsOptions>;

/** The Cloud Functions of one topic. */
export interface FunctionModule {
  endpoints: Endpoint[];
  endpointOptions?: FunctionOptions;
  /** Creates the HTTP, scheduled and Firestore-triggered functions. */
  createTriggers?(
    dependencies: ServerDependencies,
    entryOptions: FunctionOptions,
  ): CloudFunctions;
}
