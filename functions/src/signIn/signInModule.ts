import {
  requestSignInCodeCallable,
  verifySignInCodeCallable,
} from '@sorrel/domain';
import { definePublicEndpoint } from '../core/endpoint';
import type { FunctionModule } from '../core/functionModule';
import { requestSignInCode } from './requestSignInCode';
import { verifySignInCode } from './verifySignInCode';

export const signInModule: FunctionModule = {
  endpoints: [
    definePublicEndpoint(requestSignInCodeCallable, requestSignInCode),
    definePublicEndpoint(verifySignInCodeCallable, verifySignInCode),
  ],
};
