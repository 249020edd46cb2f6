import AsyncStorage from '@react-native-async-storage/async-storage';

import { UserFacingError } from '@/api/errors';

const WRITE_FAILURE_MESSAGE =
  'This could not be saved on your phone. Free up some space and try again.';

/** The part of AsyncStorage that belongs to one account. */
export class AccountStorage {
  private readonly keyPrefix: string;
  private isDeleted = false;

  constructor(userId: string) {
    this.keyPrefix = `accounts/${userId}/`;
  }

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(this.keyPrefix + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isDeleted) return;
    try {
      await AsyncStorage.setItem(this.keyPrefix + key, value);
    } catch (cause) {
      throw new UserFacingError(WRITE_FAILURE_MESSAGE, { cause });
    }
  }

  removeItem(key: string): Promise<void> {
    return AsyncStorage.removeItem(this.keyPrefix + key);
  }

  async readJson<Value>(key: string): Promise<Value | null> {
    const json = await this.getItem(key);
    return json === null ? null : (JSON.parse(json) as Value);
  }

  writeJson(key: string, value: unknown): Promise<void> {
    return this.setItem(key, JSON.stringify(value));
  }

  /** Returns the value of every key that starts with `prefix`, in no particular order. */
  async readAllJson<Value>(prefix: string): Promise<Value[]> {
    const entries = await AsyncStorage.multiGet(await this.listStorageKeys(prefix));
    return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Value]));
  }

  async removeAll(prefix: string): Promise<void> {
    await AsyncStorage.multiRemove(await this.listStorageKeys(prefix));
  }

  /** Removes every key, and ignores later writes, such as a throttled save of the query cache. */
  async deletePermanently(): Promise<void> {
    this.isDeleted = true;
    await this.removeAll('');
  }

  private async listStorageKeys(prefix: string): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.keyPrefix + prefix));
  }
}
