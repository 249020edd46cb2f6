import type { User } from '@exerta/domain/schemas/account';

import { USER_KEY } from '@/api/account';
import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/subscription';
import type { Account } from '@/store/account';
import { isWorkoutSaved } from '@/store/outbox/workoutMutations';
import type { SessionManager } from '@/store/SessionManager';

import { AudioPrompter } from './AudioPrompter';
import { WorkoutRecorder } from './WorkoutRecorder';
import { stopBackgroundWork } from './WorkoutSensors';

interface AccountRecorder {
  userId: string;
  recorder: WorkoutRecorder;
  prompter: AudioPrompter;
}

/**
 * Holds the recorder of the account that signed in last. It outlives a session, so a workout keeps
 * recording after a 401. Another account's sign-in suspends it until its owner returns.
 */
export class RecorderManager {
  private current: AccountRecorder | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly services: Services,
    sessionManager: SessionManager,
  ) {
    void stopBackgroundWork(services.recording);
    sessionManager.store.subscribe((session) => {
      if (session.status === 'signedIn') this.attachAccount(session.account);
    });
  }

  getRecorder(userId: string): WorkoutRecorder {
    if (this.current?.userId !== userId) throw new Error(`userId ${userId} has no recorder`);
    return this.current.recorder;
  }

  private attachAccount(account: Account): void {
    const { userId, settingsStore, queryClient, initialUser } = account;
    if (this.current?.userId !== userId) {
      this.current?.recorder.suspendWorkout().catch(console.warn);
      this.current = this.createRecorder(account);
    }
    const { recorder, prompter } = this.current;

    function updateMonitor(): void {
      recorder.setMonitor(settingsStore.getState().settings.pairedMonitor?.id ?? null);
    }

    function updatePrompter(): void {
      const { settings } = settingsStore.getState();
      const { units } = queryClient.getQueryData<User>(USER_KEY) ?? initialUser;
      prompter.handleUpdate(recorder.store.getState().workout, { ...settings, units });
    }

    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [
      settingsStore.subscribe(updateMonitor),
      settingsStore.subscribe(updatePrompter),
      recorder.store.subscribe(updatePrompter),
    ];
    updateMonitor();
  }

  private createRecorder(account: Account): AccountRecorder {
    const { userId, storage } = account;
    const recorder = new WorkoutRecorder(this.services, storage);
    // An unreadable recording stays in storage for the next launch.
    restoreUnsavedWorkout(recorder, account).catch(console.warn);
    return { userId, recorder, prompter: new AudioPrompter(this.services.recording.speech) };
  }
}

// A kill during Finish can leave the checkpoints of a saved workout. Resuming it would record
// under an ID that is already taken, and lose the added time.
async function restoreUnsavedWorkout(recorder: WorkoutRecorder, account: Account): Promise<void> {
  await recorder.restoreWorkout();
  const { workout } = recorder.store.getState();
  if (workout?.isInterrupted && (await isWorkoutSaved(account, workout.setup.workoutId))) {
    await recorder.discardWorkout();
  }
}
