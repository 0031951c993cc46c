// The native modules of expo-notifications 57 and expo-task-manager, on the clock of `Date.now`.
import { Platform } from 'react-native';

import { installNativeModule } from './nativeModules';
import {
  serializeNotification,
  serializePermission,
  serializeRequest,
  type NativeRequest,
  type SystemPermission,
} from './notificationPayloads';

export const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const isIos = Platform.OS === 'ios';

function createInitialState() {
  return {
    permission: 'undetermined' as SystemPermission,
    promptAnswer: 'granted' as SystemPermission,
    scheduled: new Map<string, NativeRequest & { fireAt: number }>(),
    displayed: new Map<string, NativeRequest>(),
    channels: new Map<string, { name: string; importance: number }>(),
    categories: new Map<string, { identifier: string; buttonTitle: string; options: object }[]>(),
    taskNames: new Set<string>(),
    lastResponse: null as object | null,
  };
}

const state = createInitialState();

function displayNotification(request: NativeRequest) {
  if (state.permission === 'granted') state.displayed.set(request.identifier, request);
}

async function scheduleNotificationAsync(...[identifier, content, trigger]: [string, never, NativeRequest['trigger']]) {
  const request = { identifier, content, trigger };
  if (!trigger || trigger.type === 'channel') {
    if (isIos) state.scheduled.delete(identifier);
    displayNotification(request);
  } else if (trigger.timestamp === undefined) {
    state.scheduled.set(identifier, { ...request, fireAt: Date.now() + trigger.seconds! * 1000 });
  } else {
    const fireAt = isIos ? Math.floor(trigger.timestamp / 1000) * 1000 : trigger.timestamp;
    if (fireAt > Date.now()) state.scheduled.set(identifier, { ...request, fireAt });
    else if (isIos) throw new Error('time interval must be greater than 0');
    else state.scheduled.delete(identifier);
  }
  return identifier;
}

installNativeModule('ExpoNotificationScheduler', {
  scheduleNotificationAsync,
  cancelScheduledNotificationAsync: async (identifier: string) => void state.scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => state.scheduled.clear(),
  getAllScheduledNotificationsAsync: async () => [...state.scheduled.values()].map(serializeRequest),
});
installNativeModule('ExpoNotificationPresenter', {
  getPresentedNotificationsAsync: async () => [...state.displayed.values()].map(serializeNotification),
  dismissNotificationAsync: async (identifier: string) => void state.displayed.delete(identifier),
});
installNativeModule('ExpoNotificationChannelManager', {
  getNotificationChannelAsync: async (id: string) => state.channels.get(id) ?? null,
  // Android keeps the importance of an existing channel.
  setNotificationChannelAsync: async (id: string, channel: { name: string; importance: number }) =>
    void state.channels.set(id, { ...channel, importance: state.channels.get(id)?.importance ?? channel.importance }),
});
installNativeModule('ExpoNotificationChannelGroupManager', {});
installNativeModule('ExpoNotificationCategoriesModule', {
  setNotificationCategoryAsync: async (id: string, actions: never[]) => void state.categories.set(id, actions),
});
installNativeModule('ExpoBackgroundNotificationTasksModule', {
  registerTaskAsync: async (taskName: string) => void state.taskNames.add(taskName),
});
const permissionsModule = installNativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: jest.fn(async (): Promise<object> => serializePermission(state.permission)),
  async requestPermissionsAsync() {
    if (state.permission === 'undetermined') state.permission = state.promptAnswer;
    return serializePermission(state.permission);
  },
});
const emitterModule = installNativeModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => state.lastResponse,
  clearLastNotificationResponse: () => void (state.lastResponse = null),
});
const handlerModule = installNativeModule('ExpoNotificationsHandlerModule', { handleNotificationAsync: jest.fn() });
const taskManagerModule = installNativeModule('ExpoTaskManager', {
  EVENT_NAME: 'TaskManager.executeTask',
  notifyTaskFinishedAsync: jest.fn(),
  unregisterTaskAsync: async (taskName: string) => void state.taskNames.delete(taskName),
});

function createResponse(identifier: string, actionIdentifier: string) {
  return { actionIdentifier, notification: serializeNotification(state.displayed.get(identifier)!) };
}

export const notificationSimulator = {
  state,
  permissionsModule,
  taskManagerModule,
  createResponse,
  reset: () => void Object.assign(state, createInitialState()),

  /** Needs Jest's fake `Date`. */
  advanceClock(durationMs: number) {
    jest.setSystemTime(Date.now() + durationMs);
    for (const request of state.scheduled.values()) {
      if (request.fireAt > Date.now()) continue;
      displayNotification(request);
      if (request.trigger?.repeats) request.fireAt += request.trigger.seconds! * 1000;
      else state.scheduled.delete(request.identifier);
    }
  },

  async emitResponse(response: object) {
    state.lastResponse = response;
    await emitterModule.emit('onDidReceiveNotificationResponse', response);
  },

  /** Resolves when every registered task has finished. */
  async runTasks(data: object, error: object | null = null) {
    for (const taskName of state.taskNames) {
      const executionInfo = { eventId: 'event-1', taskName };
      await taskManagerModule.emit(taskManagerModule.EVENT_NAME, { data, error, executionInfo });
    }
  },

  /** Returns the behaviour that the app chose for a notification that arrives in the foreground. */
  async receiveInForeground(request: NativeRequest) {
    await handlerModule.emit('onHandleNotification', {
      id: request.identifier,
      notification: serializeNotification(request),
    });
    return handlerModule.handleNotificationAsync.mock.lastCall?.[1];
  },
};
