import * as yup from 'yup';
import { defineCallable, emptyResponseSchema } from '../callables';

const PUSH_TOKEN_MAX_LENGTH = 4096;

const pushTokenRequestSchema = yup
  .object({
    token: yup.string().strict().required().max(PUSH_TOKEN_MAX_LENGTH),
  })
  .required();

/** Assigns the token to the caller, replacing any previous owner. */
export const registerPushTokenCallable = defineCallable({
  name: 'registerPushToken',
  requestSchema: pushTokenRequestSchema,
  responseSchema: emptyResponseSchema,
});

/** Needs no session, so that a phone signed out offline can call it later. */
export const unregisterPushTokenCallable = defineCallable({
  name: 'unregisterPushToken',
  requestSchema: pushTokenRequestSchema,
  responseSchema: emptyResponseSchema,
});
