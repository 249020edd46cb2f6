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
  /** Called at the end of each flush, with the mutations that the server acknowledged in it. */
  onFlushed(sentMutations: Mutation[]): void;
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
    await this.addItem(entry);
    void this.flush();
  }

  /**
   * Enqueues a delete in place of the unsent items of its entity and its descendants.
   * It is sent even after an unsent create, whose response may have been lost.
   */
  async enqueueDelete(entry: Omit<OutboxEntry<Mutation>, 'isCreate'>): Promise<void> {
    const obsoleteItems = listEntityItems(this.items, entry.entityId);
    await this.addItem({ ...entry, isCreate: false });
    // The delete is stored first, so it undoes any item that a failure here leaves to be sent.
    await this.discardItems(obsoleteItems).catch(console.warn);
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
    await this.discardItems(item.isCreate ? listEntityItems(this.items, item.entityId) : [item]);
    void this.flush();
  }

  /** Removes the newest first, so that none of `items` is unblocked and sent in between. */
  private async discardItems(items: OutboxItem<Mutation>[]): Promise<void> {
    for (const { id, mutation } of [...items].reverse()) {
      await this.removeItem(id);
      await this.handler.discardMutation(mutation);
    }
  }

  private async runFlush(): Promise<void> {
    this.isFlushQueued = false;
    clearTimeout(this.retryTimer);

    const sentMutations: Mutation[] = [];
    let needsRetry = false;
    for (const { id } of this.items) {
      const item = this.findSendableItem(id);
      if (!item) continue;
      try {
        await this.handler.sendMutation(item.mutation);
        sentMutations.push(item.mutation);
        await this.removeItem(id);
      } catch (error) {
        if (getStatusCode(error) === 401) return;
        if (isRetryableError(error)) needsRetry = true;
        else this.setFailureMessage(id, getErrorMessage(error));
        // These two affect every request, whereas another error can be specific to this item.
        if (isNetworkError(error) || getStatusCode(error) === 429) break;
      }
    }

    if (!this.isOpen) return;
    this.handler.onFlushed(sentMutations);
    if (needsRetry) this.scheduleRetry();
    else this.retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  private findSendableItem(itemId: string): OutboxItem<Mutation> | null {
    const item = this.items.find(({ id }) => id === itemId);
    if (!this.isOpen || !item || item.failureMessage !== null) return null;
    return isBlocked(item, this.items) ? null : item;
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

  private async addItem(entry: OutboxEntry<Mutation>): Promise<void> {
    const item = { ...entry, id: randomUUID(), sequence: this.nextSequence, failureMessage: null };
    this.nextSequence += 1;
    await this.storage.writeJson(`outbox/${item.id}`, item);
    this.setItems([...this.items, item]);
  }

  private async removeItem(itemId: string): Promise<void> {
    await this.storage.removeItem(`outbox/${itemId}`);
    this.setItems(this.items.filter(({ id }) => id !== itemId));
  }

  private setItems(items: OutboxItem<Mutation>[]): void {
    this.store.setState({ items: items.sort((first, second) => first.sequence - second.sequence) });
  }
}

/** True while one of `items` must be sent before `item`. */
export function isBlocked(item: OutboxItem<unknown>, items: OutboxItem<unknown>[]): boolean {
  return items.some(
    ({ sequence, entityId }) => sequence < item.sequence && refersTo(item, entityId),
  );
}

/** Returns the items of `entityId` and its descendants, such as a workout's post and its comments. */
function listEntityItems<Mutation>(
  items: OutboxItem<Mutation>[],
  entityId: string,
): OutboxItem<Mutation>[] {
  const entityIds = [entityId];
  const entityItems = [];
  for (const item of items) {
    if (!entityIds.some((id) => refersTo(item, id))) continue;
    entityItems.push(item);
    if (item.isCreate) entityIds.push(item.entityId);
  }
  return entityItems;
}

function refersTo(item: OutboxItem<unknown>, entityId: string): boolean {
  return item.entityId === entityId || item.parentIds.includes(entityId);
}
