import { mergeOrders, type Order, type OrderOverview } from '@sorrel/domain';
import { createStore } from 'zustand/vanilla';
import { logFailure } from '../helpers/logFailure';
import type { Unsubscribe } from '../platform/unsubscribe';
import type { ValueStore } from '../storage/valueStore';

interface OrderFeedState {
  /** null until the cache or the server has provided one. */
  overview: OrderOverview | null;
  isCacheRestored: boolean;
  hasListenerFailed: boolean;
}

type SubscribeToServer = (
  onOverview: (overview: OrderOverview) => void,
  onError: (error: Error) => void,
) => Unsubscribe;

/** Holds the last known orders and eligibility, and caches them on the phone. */
export class OrderFeed {
  readonly store = createStore<OrderFeedState>(() => ({
    overview: null,
    isCacheRestored: false,
    hasListenerFailed: false,
  }));
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly subscribeToServer: SubscribeToServer,
    private readonly cache: ValueStore<OrderOverview>,
  ) {}

  async restoreCache(): Promise<void> {
    try {
      const cachedOverview = await this.cache.readValue();
      this.store.setState(({ overview }) => ({
        overview: overview ?? cachedOverview,
      }));
    } catch (error) {
      logFailure('readOrderCache', error);
    }
    this.store.setState({ isCacheRestored: true });
  }

  /** Replaces a running listener. Firestore does not resume one that has failed. */
  startListener(): void {
    this.stopListener();
    this.store.setState({ hasListenerFailed: false });
    this.unsubscribe = this.subscribeToServer(
      overview => this.saveOverview(overview),
      error => {
        logFailure('subscribeToOrderOverview', error);
        this.store.setState({ hasListenerFailed: true });
      },
    );
  }

  stopListener(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  /**
   * Shows a callable's response before the listener reports it. A patient's
   * calls change only unpaid orders, so any other known status is newer.
   */
  applyResponse(order: Order): void {
    const { overview } = this.store.getState();
    // A response can arrive after sign-out, when the cache must not be written.
    if (overview === null || this.unsubscribe === null) {
      return;
    }
    const knownOrder = overview.orders.find(({ id }) => id === order.id);
    if (knownOrder === undefined || knownOrder.status === 'awaiting_payment') {
      this.saveOverview({
        ...overview,
        orders: mergeOrders([order], overview.orders),
      });
    }
  }

  private saveOverview(overview: OrderOverview): void {
    this.store.setState({ overview });
    this.cache
      .writeValue(overview)
      .catch(error => logFailure('writeOrderCache', error));
  }
}
