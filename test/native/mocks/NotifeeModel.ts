import type { Event, Notification, TimestampTrigger } from '@notifee/react-native';
import sortBy from 'lodash/sortBy';
import moment from 'moment-timezone';

import type { DeviceState } from '../../fakes/DeviceState';

const EVENT_TYPE = { press: 1, actionPress: 2, delivered: 3, triggerCreated: 7 };
const CANCEL_SCOPE = { displayed: 1, trigger: 2 };
const EXACT_ALARM_TYPES = [2, 3, 4];
const IOS_MAX_PENDING_COUNT = 64;
const ANDROID_MAX_DISPLAYED_COUNT = 50;
const ANDROID_12_API_LEVEL = 31;

interface StoredTrigger {
  notification: Notification;
  trigger: TimestampTrigger;
  wallClock: string;
  hasAlarm: boolean;
}

/**
 * What a phone keeps behind Notifee's native module, written from Notifee's source. The state
 * outlives a process. Permissions, the clock and the zone come from `device`.
 */
export class NotifeeModel {
  /** True after an Android upgrade that changed the stored format. */
  areTriggersUnreadable = false;
  private triggers: StoredTrigger[] = [];
  private displayed: { notification: Notification; requestCode: number }[] = [];
  private payloadsByRequestCode = new Map<number, Notification>();
  private nextRequestCode = 0;
  private emitEvent: (event: Event) => Promise<void> = async () => {};

  /** `apiLevel` is `null` on iOS. */
  constructor(
    private readonly device: DeviceState,
    private readonly apiLevel: number | null,
  ) {}

  startProcess(emitEvent: (event: Event) => Promise<void>): void {
    this.emitEvent = emitEvent;
    if (this.apiLevel !== null && this.apiLevel < ANDROID_12_API_LEVEL) {
      this.nextRequestCode = 0;
    }
  }

  createNativeModule() {
    const { device } = this;
    return {
      ANDROID_API_LEVEL: this.apiLevel,
      getNotificationSettings: async () => ({
        authorizationStatus: Number(device.permissionStatus.areNotificationsAllowed),
        android: { alarm: Number(device.permissionStatus.areExactAlarmsAllowed) },
      }),
      createTriggerNotification: async (notification, trigger) =>
        this.addTrigger(notification, trigger),
      displayNotification: async notification => {
        if (this.apiLevel === null) {
          this.removeTrigger(notification.id);
        }
        void this.display(notification);
      },
      getDisplayedNotifications: async () => this.displayed,
      getTriggerNotifications: async () => {
        if (this.areTriggersUnreadable) {
          throw new Error('Unmarshalling unknown type code');
        }
        return this.triggers;
      },
      cancelNotification: async id => this.cancel([id]),
      cancelAllNotificationsWithIds: async (ids, scope) => this.cancel(ids, scope),
      cancelTriggerNotifications: async () => {
        this.triggers = [];
        this.areTriggersUnreadable = false;
      },
      cancelAllNotifications: async () => {
        this.triggers = [];
        this.displayed = [];
      },
    };
  }

  async fireDueTriggers(): Promise<void> {
    for (let due = this.findDueTrigger(); due; due = this.findDueTrigger()) {
      this.removeTrigger(due.notification.id);
      await this.display(due.notification);
    }
  }

  async press(notificationId: string, pressActionId: string): Promise<void> {
    const { requestCode } = this.displayed.find(entry => entry.notification.id === notificationId);
    const notification = this.payloadsByRequestCode.get(requestCode);
    this.removeDisplayed(notification.id);
    await this.emitEvent({
      type: pressActionId === 'default' ? EVENT_TYPE.press : EVENT_TYPE.actionPress,
      detail: { notification, pressAction: { id: pressActionId } },
    });
  }

  dropAlarms(): void {
    this.triggers = this.triggers.map(stored => ({ ...stored, hasAlarm: false }));
  }

  private formatWallClock(instantMs: number): string {
    return moment.tz(instantMs, this.device.timeZone).format('YYYY-MM-DD HH:mm:ss');
  }

  private findDueTrigger(): StoredTrigger | undefined {
    const { nowMs } = this.device;
    return this.triggers.find(({ trigger, wallClock, hasAlarm }) =>
      this.apiLevel === null
        ? wallClock <= this.formatWallClock(nowMs)
        : hasAlarm && trigger.timestamp <= nowMs,
    );
  }

  private addTrigger(notification: Notification, trigger: TimestampTrigger): void {
    const hasAlarm =
      this.device.permissionStatus.areExactAlarmsAllowed ||
      !EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
    const wallClock = this.formatWallClock(trigger.timestamp);
    this.removeTrigger(notification.id);
    this.triggers = sortBy(
      [...this.triggers, { notification, trigger, wallClock, hasAlarm }],
      'trigger.timestamp',
    );
    if (this.apiLevel === null) {
      this.triggers = this.triggers.slice(0, IOS_MAX_PENDING_COUNT);
    }
    void this.emitEvent({ type: EVENT_TYPE.triggerCreated, detail: { notification } });
  }

  private async display(notification: Notification): Promise<void> {
    // FLAG_UPDATE_CURRENT gives every PendingIntent with this request code the new payload.
    const requestCode = this.nextRequestCode++;
    this.payloadsByRequestCode.set(requestCode, notification);
    this.removeDisplayed(notification.id);
    const isAtLimit =
      this.apiLevel !== null && this.displayed.length >= ANDROID_MAX_DISPLAYED_COUNT;
    if (this.device.permissionStatus.areNotificationsAllowed && !isAtLimit) {
      this.displayed = [...this.displayed, { notification, requestCode }];
    }
    if (this.apiLevel !== null) {
      await this.emitEvent({ type: EVENT_TYPE.delivered, detail: { notification } });
    }
  }

  private cancel(ids: string[], scope?: number): void {
    for (const id of ids) {
      if (scope !== CANCEL_SCOPE.displayed) {
        this.removeTrigger(id);
      }
      if (scope !== CANCEL_SCOPE.trigger) {
        this.removeDisplayed(id);
      }
    }
  }

  private removeTrigger(id: string): void {
    this.triggers = this.triggers.filter(({ notification }) => notification.id !== id);
  }

  private removeDisplayed(id: string): void {
    this.displayed = this.displayed.filter(({ notification }) => notification.id !== id);
  }
}
