import { createSafeContext } from '@mantine/core';
import type { FirebaseClient } from '../services/firebaseClient';

export interface Services extends FirebaseClient {
  functionsBaseUrl: string;
  clock: { getNowMs: () => number };
}

export const [ServicesContext, useServices] = createSafeContext<Services>(
  'useServices requires ServicesContext',
);
