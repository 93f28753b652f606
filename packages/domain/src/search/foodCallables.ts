import * as v from 'valibot';
import * as yup from 'yup';

import { defineCallable } from '../callables';
import { foodSchema } from '../nutrition';
import { MAX_SEARCH_TEXT_LENGTH } from './parseFoodQuery';
import { splitWords } from './terms';

const MIN_SERVER_SEARCH_LENGTH = 2;

/** Whether `searchText` has enough letters or digits to be worth a request. */
export function isServerSearchText(searchText: string): boolean {
  return splitWords(searchText).join('').length >= MIN_SERVER_SEARCH_LENGTH;
}

export const searchFoodsCallable = defineCallable({
  name: 'searchFoods',
  requestSchema: yup
    .object({
      query: yup.string().strict().required().max(MAX_SEARCH_TEXT_LENGTH),
    })
    .required(),
  responseSchema: v.object({ foods: v.array(foodSchema) }),
});

/** `barcode` is a result of normalizeBarcode. */
export const lookupBarcodeCallable = defineCallable({
  name: 'lookupBarcode',
  requestSchema: yup
    .object({
      barcode: yup
        .string()
        .strict()
        .required()
        .matches(/^\d{13}$/),
    })
    .required(),
  responseSchema: v.object({ food: v.nullable(foodSchema) }),
});
