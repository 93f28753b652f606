import type { RouteObject } from 'react-router';
import { AppLayout } from './components/layout/AppLayout';
import { AuditLogPage } from './pages/AuditLogPage';
import { ConversationPage } from './pages/ConversationPage';
import { DispatchOrderPage } from './pages/DispatchOrderPage';
import { DispatchQueuePage } from './pages/DispatchQueuePage';
import { ErrorPage } from './pages/ErrorPage';
import { HomePage } from './pages/HomePage';
import { InboxPage } from './pages/InboxPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { OrderPage } from './pages/OrderPage';
import { OrdersPage } from './pages/OrdersPage';
import { PatientPage } from './pages/PatientPage';
import { PatientsPage } from './pages/PatientsPage';
import { NewProductPage, ProductPage } from './pages/ProductPage';
import { ProductsPage } from './pages/ProductsPage';
import { ReviewQueuePage } from './pages/ReviewQueuePage';

const PAGE_ROUTES: RouteObject[] = [
  { index: true, Component: HomePage },
  {
    path: 'review',
    Component: ReviewQueuePage,
    children: [{ path: ':orderId', Component: OrderPage }],
  },
  {
    path: 'dispatch',
    Component: DispatchQueuePage,
    children: [{ path: ':orderId', Component: DispatchOrderPage }],
  },
  {
    path: 'messages',
    Component: InboxPage,
    children: [{ path: ':userId', Component: ConversationPage }],
  },
  { path: 'orders', Component: OrdersPage },
  { path: 'orders/:orderId', Component: OrderPage },
  { path: 'patients', Component: PatientsPage },
  { path: 'patients/:userId', Component: PatientPage },
  { path: 'products', Component: ProductsPage },
  // "NEW" is a valid SKU.
  { path: 'products/new', caseSensitive: true, Component: NewProductPage },
  { path: 'products/:sku', Component: ProductPage },
  { path: 'audit', Component: AuditLogPage },
  { path: '*', Component: NotFoundPage },
];

export const ROUTES: RouteObject[] = [
  {
    Component: AppLayout,
    ErrorBoundary: ErrorPage,
    children: [{ ErrorBoundary: ErrorPage, children: PAGE_ROUTES }],
  },
];
