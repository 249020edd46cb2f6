import type { Notifier, PushListener, PushPermission } from '@/services/notifier';

export class FakeNotifier implements Notifier {
  permission: PushPermission = 'undetermined';
  /** The data of the push whose tap launches the app. */
  launchData = null;

  private readonly receiveListeners = new Set<PushListener>();
  private readonly tapListeners = new Set<PushListener>();

  async getPermission() {
    return this.permission;
  }

  async register() {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission === 'granted' ? 'ios:a1b2' : null;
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
