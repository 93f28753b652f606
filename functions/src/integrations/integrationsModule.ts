import type { FunctionModule } from '../core/functionModule';
import { createSignedFunction } from './createSignedFunction';
import { handleCarrierWebhook } from './handleCarrierWebhook';
import { registerPatient } from './registerPatient';

export const integrationsModule: FunctionModule = {
  endpoints: [],
  createTriggers: (dependencies, entryOptions) => ({
    registerPatient: createSignedFunction(
      dependencies,
      'website',
      registerPatient,
      entryOptions.registerPatient,
    ),
    handleCarrierWebhook: createSignedFunction(
      dependencies,
      'carrier',
      handleCarrierWebhook,
      entryOptions.handleCarrierWebhook,
    ),
  }),
};
