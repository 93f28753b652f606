import { accountDeletionModule } from './accountDeletion/accountDeletionModule';
import type { FunctionModule } from './core/functionModule';
import { foodsModule } from './foods/foodsModule';
import { integrationsModule } from './integrations/integrationsModule';
import { messagesModule } from './messages/messagesModule';
import { ordersModule } from './orders/ordersModule';
import { paymentsModule } from './payments/paymentsModule';
import { productsModule } from './products/productsModule';
import { pushModule } from './push/pushModule';
import { signInModule } from './signIn/signInModule';

export const FUNCTION_MODULES: FunctionModule[] = [
  accountDeletionModule,
  foodsModule,
  integrationsModule,
  messagesModule,
  ordersModule,
  paymentsModule,
  productsModule,
  pushModule,
  signInModule,
];
