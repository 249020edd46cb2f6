import type { CheckpointStorage } from '@exerta/mobile/recording/checkpoints';

export class InMemoryStorage implements CheckpointStorage {
  writtenByteCount = 0;
  private readonly jsonByKey = new Map<string, string>();

  async writeJson(key: string, value: unknown): Promise<void> {
    const json = JSON.stringify(value);
    this.writtenByteCount += Buffer.byteLength(key + json);
    this.jsonByKey.set(key, json);
  }

  async readAllJson<Value>(prefix: string): Promise<Value[]> {
    return this.listEntries(prefix).map(([, json]) => JSON.parse(json) as Value);
  }

  async removeAll(prefix: string): Promise<void> {
    this.listEntries(prefix).forEach(([key]) => this.jsonByKey.delete(key));
  }

  private listEntries(prefix: string): [key: string, json: string][] {
    return [...this.jsonByKey].filter(([key]) => key.startsWith(prefix));
  }
}
