import * as v from 'valibot';
import * as yup from 'yup';
import { defineCallable } from '../callables';
import { emailInputSchema, emailSchema } from './credentials';
import { signInCodeSchema } from './signInCode';

const codeRequestResultSchema = v.variant('status', [
  v.object({
    status: v.picklist(['sent', 'cooldown']),
    /** The time until the address can be sent another code. */
    retryAfterMs: v.number(),
  }),
  v.object({ status: v.literal('daily_limit') }),
]);
export type CodeRequestResult = v.InferOutput<typeof codeRequestResultSchema>;

/**
 * The response never depends on whether the address has an account.
 * Refusals: rate_limited.
 */
export const requestSignInCodeCallable = defineCallable({
  name: 'requestSignInCode',
  requestSchema: emailInputSchema,
  responseSchema: codeRequestResultSchema,
});

const CODE_REJECTIONS = [
  'code_incorrect',
  'code_expired',
  'code_attempts_exceeded',
  'daily_limit',
] as const;
export type CodeRejection = (typeof CODE_REJECTIONS)[number];

/** Returned only for a correct code. */
const ACCOUNT_REJECTIONS = [
  'no_account',
  'staff_account',
  'account_disabled',
] as const;
export type AccountRejection = (typeof ACCOUNT_REJECTIONS)[number];

const codeVerificationSchema = v.variant('status', [
  v.object({
    status: v.literal('verified'),
    userId: v.string(),
    customToken: v.string(),
  }),
  v.object({ status: v.picklist([...CODE_REJECTIONS, ...ACCOUNT_REJECTIONS]) }),
]);
export type CodeVerification = v.InferOutput<typeof codeVerificationSchema>;

/** Refusals: rate_limited. */
export const verifySignInCodeCallable = defineCallable({
  name: 'verifySignInCode',
  requestSchema: yup.object({ email: emailSchema, code: signInCodeSchema }),
  responseSchema: codeVerificationSchema,
});
