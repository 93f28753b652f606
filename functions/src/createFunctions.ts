import { FUNCTIONS_REGION } from '@sorrel/domain';
import { setGlobalOptions } from 'firebase-functions/options';
import { createCallableFunction } from './core/createCallableFunction';
import type { CloudFunctions, FunctionOptions } from './core/functionModule';
import type { ServerDependencies } from './dependencies';
import { FUNCTION_MODULES } from './modules';

/**
 * Creates every Cloud Function. entryOptions holds the options that only one
 * entry point needs, such as bound secrets.
 */
export function createFunctions(
  dependencies: ServerDependencies,
  entryOptions: FunctionOptions = {},
): CloudFunctions {
  setGlobalOptions({ region: FUNCTIONS_REGION });
  const functions: CloudFunctions = {};
  for (const functionModule of FUNCTION_MODULES) {
    for (const endpoint of functionModule.endpoints) {
      functions[endpoint.name] = createCallableFunction(
        dependencies,
        endpoint,
        {
          ...functionModule.endpointOptions?.[endpoint.name],
          ...entryOptions[endpoint.name],
        },
      );
    }
    Object.assign(
      functions,
      functionModule.createTriggers?.(dependencies, entryOptions),
    );
  }
  return functions;
}
