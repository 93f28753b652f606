import * as yup from 'yup';
import { isCalendarDate } from '../calendar';
import { formatNumber } from '../text';

export function createRequiredTextSchema(
  maxLength: number,
  requiredMessage: string,
): yup.StringSchema<string> {
  return createTextSchema(maxLength).required(requiredMessage);
}

/** Blank and absent text both become null. */
export function createOptionalTextSchema(
  maxLength: number,
): yup.StringSchema<string | null, yup.AnyObject, null, 'd'> {
  return createTextSchema(maxLength)
    .transform((text: unknown) => (text === '' ? null : text))
    .nullable()
    .defined()
    .default(null);
}

export const calendarDateSchema = yup
  .string()
  .strict()
  .test({
    name: 'calendar-date',
    message: 'Enter a real date',
    test: text => typeof text !== 'string' || isCalendarDate(text),
  });

function createTextSchema(maxLength: number): yup.StringSchema {
  return yup
    .string()
    .trim()
    .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer`);
}
