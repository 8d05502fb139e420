import type {
  ReminderPermissions,
  ReminderPermissionStatus,
} from '../../src/shared/platform/permissions';
import type { DeviceState, PermissionAnswer } from './DeviceState';

export interface FakeReminderPermissions extends ReminderPermissions {
  /** A change in the system settings. After `areNotificationsAllowed` is set, no prompt shows. */
  setStatus: (status: Partial<ReminderPermissionStatus>) => void;
  /** Returns to the state before the first request, whose prompt then receives `answer`. */
  setPromptAnswer: (answer: PermissionAnswer) => void;
}

export function createFakeReminderPermissions(state: DeviceState): FakeReminderPermissions {
  function setStatus(status: Partial<ReminderPermissionStatus>): void {
    state.permissionStatus = { ...state.permissionStatus, ...status };
    if (status.areNotificationsAllowed !== undefined) {
      state.promptAnswer = null;
    }
  }

  return {
    getStatus: async () => ({ ...state.permissionStatus }),
    async requestNotificationPermission() {
      if (state.promptAnswer !== null) {
        setStatus({ areNotificationsAllowed: state.promptAnswer === 'granted' });
      }
    },
    setStatus,
    setPromptAnswer(answer) {
      setStatus({ areNotificationsAllowed: false });
      state.promptAnswer = answer;
    },
  };
}
