import type { Unsubscribe } from './subscription';

export interface Network {
  /** Calls `listener` with the current state and on every change. */
  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe;

  /** Returns the body that delivers `json` in a request with `Content-Encoding: gzip`. */
  createGzipBody(json: string): string | Uint8Array;
}
