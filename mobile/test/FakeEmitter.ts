/** An event source with the `{ remove }` subscriptions of React Native and Expo libraries. */
export class FakeEmitter {
  readonly listeners = new Set<(...values) => void>();

  addListener = (listener) => {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  };

  emitEvent(...values) {
    [...this.listeners].forEach((listener) => listener(...values));
  }
}
