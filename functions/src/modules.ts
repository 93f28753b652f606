import type { FunctionModule } from './core/functionModule';
import { pushModule } from './push/pushModule';

export const FUNCTION_MODULES: FunctionModule[] = [pushModule];
