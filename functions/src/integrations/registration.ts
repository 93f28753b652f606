import {
  addressInputSchema,
  calendarDateSchema,
  checkInInputSchema,
  documentIdSchema,
} from '@sorrel/domain';
import * as yup from 'yup';

export const registrationSchema = yup.object({
  uid: documentIdSchema,
  name: yup.string().trim().max(100).required(),
  dateOfBirth: calendarDateSchema.required(),
  phone: yup.string().trim().max(30).required(),
  address: addressInputSchema,
  gatewayCustomerId: yup.string().max(255).required(),
  firstOrder: yup.object({
    treatmentSku: documentIdSchema,
    checkIn: checkInInputSchema,
    paymentId: yup.string().max(255).required(),
    /** The amount charged, when it differs from the product's price. */
    totalPence: yup.number().integer().min(0).nullable().default(null),
  }),
});
export type Registration = yup.InferType<typeof registrationSchema>;
