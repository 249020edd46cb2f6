import { MINUTE_MS, SECOND_MS } from '@exerta/domain/clock';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { getErrorMessage, getStatusCode, isNetworkError, isRetryableError } from '@/api/errors';

import type { AccountStorage } from '../AccountStorage';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface OutboxEntry<Mutation> {
  mutation: Mutation;
  /** What the user sees in the list of unsynced changes. */
  description: string;
  /** The entity that the mutation creates or changes. Its mutations are sent in order. */
  entityId: string;
  isCreate: boolean;
  /** Other entities that must reach the server first. */
  parentIds: string[];
}

export interface OutboxItem<Mutation> extends OutboxEntry<Mutation> {
  id: string;
  sequence: number;
  /** Why the server refused the item. It then waits for the user to retry or discard it. */
  failureMessage: string | null;
}

export interface MutationHandler<Mutation> {
  /** Must be idempotent: a mutation whose response was lost is sent again. */
  sendMutation(mutation: Mutation): Promise<void>;
  /** Removes the local data that only this unsent mutation needed. */
  discardMutation(mutation: Mutation): Promise<void>;
}

/** One account's persistent, ordered queue of writes that the server has not acknowledged. */
export class Outbox<Mutation> {
  readonly store = createStore<{ items: OutboxItem<Mutation>[] }>(() => ({ items: [] }));

  private nextSequence = 0;
  private isOpen = false;
  private flushPromise = Promise.resolve();
  private isFlushQueued = false;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: AccountStorage,
    private readonly handler: MutationHandler<Mutation>,
  ) {}

  get items(): OutboxItem<Mutation>[] {
    return this.store.getState().items;
  }

  async open(): Promise<void> {
    this.setItems(await this.storage.readAllJson<OutboxItem<Mutation>>('outbox/'));
    this.nextSequence = (this.items.at(-1)?.sequence ?? 0) + 1;
    this.isOpen = true;
  }

  /** Stops sending. The items stay in storage for the next sign-in. */
  close(): void {
    this.isOpen = false;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once `entry` is stored on the phone, and sends it in the background. */
  async enqueueMutation(entry: OutboxEntry<Mutation>): Promise<void> {
    const item = { ...entry, id: randomUUID(), sequence: this.nextSequence, failureMessage: null };
    this.nextSequence += 1;
    await this.storage.writeJson(`outbox/${item.id}`, item);
    this.setItems([...this.items, item]);
    void this.flush();
  }

  /** Sends every item that can be sent, after the flush that is already running. */
  flush(): Promise<void> {
    if (!this.isFlushQueued) {
      this.isFlushQueued = true;
      this.flushPromise = this.flushPromise.then(() => this.runFlush());
    }
    return this.flushPromise;
  }

  retryItem(itemId: string): Promise<void> {
    this.setFailureMessage(itemId, null);
    return this.flush();
  }

  /** Removes an item. Discarding a create also removes every item that depends on its entity. */
  async discardItem(itemId: string): Promise<void> {
    const item = this.items.find(({ id }) => id === itemId);
    if (!item) return;
    if (item.isCreate) {
      const dependents = this.items.filter((otherItem) => dependsOn(otherItem, item));
      for (const dependent of dependents) await this.discardItem(dependent.id);
    }
    await this.removeItem(item.id);
    await this.handler.discardMutation(item.mutation);
    void this.flush();
  }

  private async runFlush(): Promise<void> {
    this.isFlushQueued = false;
    clearTimeout(this.retryTimer);

    let needsRetry = false;
    for (const { id } of this.items) {
      const item = this.findSendableItem(id);
      if (!item) continue;
      try {
        await this.handler.sendMutation(item.mutation);
        await this.removeItem(id);
      } catch (error) {
        if (getStatusCode(error) === 401) return;
        if (isRetryableError(error)) needsRetry = true;
        else this.setFailureMessage(id, getErrorMessage(error));
        // These two affect every request, whereas another error can be specific to this item.
        if (isNetworkError(error) || getStatusCode(error) === 429) break;
      }
    }

    if (needsRetry && this.isOpen) this.scheduleRetry();
    else this.retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  private findSendableItem(itemId: string): OutboxItem<Mutation> | null {
    const item = this.items.find(({ id }) => id === itemId);
    if (!this.isOpen || !item || item.failureMessage !== null) return null;
    return this.items.some((otherItem) => dependsOn(item, otherItem)) ? null : item;
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(() => void this.flush(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  // Failures are not stored, so each launch tries a refused item once more.
  private setFailureMessage(itemId: string, failureMessage: string | null): void {
    this.setItems(
      this.items.map((item) => (item.id === itemId ? { ...item, failureMessage } : item)),
    );
  }

  private async removeItem(itemId: string): Promise<void> {
    await this.storage.removeItem(`outbox/${itemId}`);
    this.setItems(this.items.filter(({ id }) => id !== itemId));
  }

  private setItems(items: OutboxItem<Mutation>[]): void {
    this.store.setState({ items: items.sort((first, second) => first.sequence - second.sequence) });
  }
}

function dependsOn(item: OutboxItem<unknown>, otherItem: OutboxItem<unknown>): boolean {
  return (
    otherItem.sequence < item.sequence &&
    [item.entityId, ...item.parentIds].includes(otherItem.entityId)
  );
}
