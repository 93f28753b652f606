import * as v from 'valibot';
import * as yup from 'yup';
import { createOptionalTextSchema } from '../callables';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../weight';
import { CHECK_IN_QUESTION_KEYS, CHECK_IN_QUESTIONS } from './checkInQuestions';
import type { CheckInQuestionKey } from './checkInQuestions';

const CHECK_IN_DETAILS_MAX_LENGTH = 500;
const CHECK_IN_NOTE_MAX_LENGTH = 1000;

const WEIGHT_RANGE_MESSAGE = `Enter a weight between ${MIN_WEIGHT_KG} kg and ${MAX_WEIGHT_KG} kg`;

const answerSchema = v.object({
  isYes: v.boolean(),
  /** Present exactly when isYes is true. */
  details: v.nullable(v.string()),
});
export type CheckInAnswer = v.InferOutput<typeof answerSchema>;

export const checkInSchema = v.object({
  weightKg: v.number(),
  sideEffects: answerSchema,
  missedDoses: answerSchema,
  newMedicines: answerSchema,
  newConditions: answerSchema,
  pregnancy: answerSchema,
  plannedSurgery: answerSchema,
  note: v.nullable(v.string()),
});
export type CheckIn = v.InferOutput<typeof checkInSchema>;

const answerDraftSchema = v.object({
  isYes: v.nullable(v.boolean()),
  details: v.nullable(v.string()),
});

/** A partly completed check-in. checkInInputSchema converts it to a CheckIn. */
export const checkInDraftSchema = v.object({
  weightKg: v.nullable(v.number()),
  ...v.entriesFromList(CHECK_IN_QUESTION_KEYS, answerDraftSchema),
  note: v.nullable(v.string()),
});
export type CheckInDraft = v.InferOutput<typeof checkInDraftSchema>;

const UNANSWERED = { isYes: null, details: null };

export const EMPTY_CHECK_IN_DRAFT: CheckInDraft = {
  weightKg: null,
  sideEffects: UNANSWERED,
  missedDoses: UNANSWERED,
  newMedicines: UNANSWERED,
  newConditions: UNANSWERED,
  pregnancy: UNANSWERED,
  plannedSurgery: UNANSWERED,
  note: null,
};

export const checkInInputSchema: yup.ObjectSchema<CheckIn> = yup.object({
  weightKg: yup
    .number()
    .strict()
    .typeError(WEIGHT_RANGE_MESSAGE)
    .min(MIN_WEIGHT_KG, WEIGHT_RANGE_MESSAGE)
    .max(MAX_WEIGHT_KG, WEIGHT_RANGE_MESSAGE)
    .required('Add your current weight'),
  sideEffects: createAnswerInputSchema('sideEffects'),
  missedDoses: createAnswerInputSchema('missedDoses'),
  newMedicines: createAnswerInputSchema('newMedicines'),
  newConditions: createAnswerInputSchema('newConditions'),
  pregnancy: createAnswerInputSchema('pregnancy'),
  plannedSurgery: createAnswerInputSchema('plannedSurgery'),
  note: createOptionalTextSchema(CHECK_IN_NOTE_MAX_LENGTH),
});

function createAnswerInputSchema(
  key: CheckInQuestionKey,
): yup.ObjectSchema<CheckInAnswer> {
  const { unansweredMessage, detailsPrompt } = CHECK_IN_QUESTIONS[key];
  return yup.object({
    isYes: yup.boolean().strict().required(unansweredMessage),
    details: createOptionalTextSchema(CHECK_IN_DETAILS_MAX_LENGTH).when(
      'isYes',
      {
        is: true,
        then: schema => schema.required(detailsPrompt),
        // The form keeps hidden text after the answer changes from yes to no.
        otherwise: schema => schema.transform(() => null),
      },
    ),
  });
}
