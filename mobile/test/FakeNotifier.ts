import type { Notifier, PushListener, PushPermission } from '@/services/notifier';

export class FakeNotifier implements Notifier {
  permission: PushPermission = 'requestable';
  /** The permission that results from the system's prompt. */
  promptResult: PushPermission = 'granted';
  token = 'ios:a1b2';
  /** The data of the push whose tap launches the app. */
  launchData = null;
  readonly openSettings = jest.fn(async () => undefined);

  private readonly receiveListeners = new Set<PushListener>();
  private readonly tapListeners = new Set<PushListener>();

  async getPermission() {
    return this.permission;
  }

  async register() {
    if (this.permission === 'requestable') this.permission = this.promptResult;
    return this.permission === 'granted' ? this.token : null;
  }

  onReceive(listener) {
    this.receiveListeners.add(listener);
    return () => this.receiveListeners.delete(listener);
  }

  onTap(listener) {
    this.tapListeners.add(listener);
    if (this.launchData) listener(this.launchData);
    this.launchData = null;
    return () => this.tapListeners.delete(listener);
  }

  receivePush(data) {
    this.receiveListeners.forEach((listener) => listener(data));
  }

  tapPush(data) {
    this.tapListeners.forEach((listener) => listener(data));
  }
}
