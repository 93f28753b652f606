import type { FunctionModule } from './core/functionModule';

export const FUNCTION_MODULES: FunctionModule[] = [];
