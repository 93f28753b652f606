import * as yup from 'yup';
import { MESSAGE_MAX_LENGTH } from '../records';
import { formatNumber } from '../text';

const EMPTY_BODY_MESSAGE = 'Write a message';
// trim() keeps zero-width characters, which would send an empty bubble.
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200b-\u200f\u2060]/;

/** Validates a patient's or a staff member's message. The result is trimmed. */
export const messageBodySchema = yup
  .string()
  .trim()
  .required(EMPTY_BODY_MESSAGE)
  .matches(VISIBLE_CHARACTER_PATTERN, EMPTY_BODY_MESSAGE)
  .max(
    MESSAGE_MAX_LENGTH,
    `Shorten your message to ${formatNumber(MESSAGE_MAX_LENGTH)} characters`,
  );
