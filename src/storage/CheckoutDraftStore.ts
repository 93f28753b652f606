import type { CheckoutDraft } from '@sorrel/domain';
import { createStore } from 'zustand/vanilla';
import { logFailure } from '../helpers/logFailure';
import type { ValueStore } from './valueStore';

const EMPTY_DRAFT: CheckoutDraft = {
  checkIn: null,
  addressId: null,
  cardId: null,
};

/** Holds checkout input. It is also stored, because the OS can kill a backgrounded app. */
export class CheckoutDraftStore {
  readonly store = createStore(() => EMPTY_DRAFT);

  constructor(private readonly storage: ValueStore<CheckoutDraft>) {}

  async restoreDraft(): Promise<void> {
    const draft = await this.storage.readValue();
    if (draft !== null && this.store.getState() === EMPTY_DRAFT) {
      this.store.setState(draft);
    }
  }

  /** A storage failure is only logged: the patient can still pay with the input in memory. */
  updateDraft(changes: Partial<CheckoutDraft>): void {
    this.store.setState(changes);
    this.storage
      .writeValue(this.store.getState())
      .catch(error => logFailure('writeCheckoutDraft', error));
  }
}
