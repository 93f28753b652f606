import type { FunctionModule } from './core/functionModule';
import { messagesModule } from './messages/messagesModule';
import { pushModule } from './push/pushModule';

export const FUNCTION_MODULES: FunctionModule[] = [messagesModule, pushModule];
