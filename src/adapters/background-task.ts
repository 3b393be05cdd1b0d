import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'update-check';

/**
 * iOS restarts this countdown at every launch, so a long interval would never elapse.
 * The check itself skips the places that are not due.
 */
const MINIMUM_INTERVAL_MINUTES = 60;

/**
 * Call once at module scope of the entry: the system unregisters a task that is undefined when it fires.
 * `runCheck` resolves to whether the check succeeded.
 */
export function registerBackgroundTask(runCheck: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () => {
    const isSuccessful = await runCheck().catch(() => false);
    return isSuccessful ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  // Where the system refuses background work, the app still checks on return to the foreground.
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(() => undefined);
}
