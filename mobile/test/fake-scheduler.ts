// Stands in for the phone under expo-background-task and expo-task-manager, whose own JavaScript runs as it is.

type Listener = (event: object) => Promise<void>;

/** The tasks that the system holds, with their options. They outlive the app. */
export const scheduled = new Map<string, object>();
let listener: Listener;
let result: unknown;

const unregisterTaskAsync = async (name: string) => void scheduled.delete(name);

export function installScheduler() {
  Object.assign(globalThis.expo.modules, {
    ExpoBackgroundTask: {
      getStatusAsync: async () => 2,
      registerTaskAsync: async (name: string, options: object) => void scheduled.set(name, options),
      unregisterTaskAsync,
    },
    ExpoTaskManager: {
      __expo_module_name__: 'ExpoTaskManager',
      EVENT_NAME: 'TaskManager.executeTask',
      addListener: (_event: string, added: Listener) => void (listener = added),
      isTaskRegisteredAsync: async (name: string) => scheduled.has(name),
      notifyTaskFinishedAsync: async (_name: string, response: { result: unknown }) =>
        void (result = response.result),
      unregisterTaskAsync,
    },
  });
}

/** Runs each scheduled task as the system does, and gives what each reported. */
export async function wakeApp() {
  const results = [];
  for (const taskName of [...scheduled.keys()]) {
    await listener({ data: null, error: null, executionInfo: { eventId: 'event', taskName } });
    results.push(result);
  }
  return results;
}
