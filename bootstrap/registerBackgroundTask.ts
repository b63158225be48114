import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { Services } from "@/services/types";

import { runBackgroundSync } from "./runBackgroundSync";

const TASK_NAME = "machan-sync";
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope: the system starts the task without mounting any component. */
export function registerBackgroundTask(services: Services): void {
  const { logError } = services.device;
  defineTask(TASK_NAME, async () => {
    try {
      await runBackgroundSync(services);
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError("background sync failed", error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) =>
    logError(`registering task ${TASK_NAME} failed`, error),
  );
}
