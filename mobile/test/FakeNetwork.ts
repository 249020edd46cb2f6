import type { Network } from '@/services/network';

export class FakeNetwork implements Network {
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private isConnected = true;

  watchConnection(listener) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  createGzipBody(json) {
    return json;
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
