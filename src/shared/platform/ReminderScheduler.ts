import type { Unsubscribe } from './deviceSources';

/** iOS silently drops pending notifications beyond this count. */
export const MAX_PENDING_COUNT = 64;

/** docs/reminders.md says when each kind is displayed. */
export type NotificationKind =
  | 'dose'
  | 'snooze'
  | 'followUp'
  | 'reading'
  | 'refill'
  | 'renewal'
  | 'test'
  | 'actionFailure'
  | 'staleAction'
  | 'syncFailure';

export interface ReminderEvent {
  id: string;
  kind: NotificationKind;
  /** Epoch milliseconds. */
  triggerAt: number;
  /** Plain text; an implementation escapes it where the platform parses markup. */
  title: string;
  /** Plain text, possibly of several lines. */
  body: string;
  /** Empty unless the notification reminds of doses. Only those have action buttons. */
  doseEventIds: string[];
  /** The kind of a `reading`, the medicine of a `refill`, or the doses of an `actionFailure`. */
  subjectIds: string[];
  /** Plays the long sound, on Android on the alarm stream. */
  isInsistent: boolean;
}

export type ReminderActionType = 'taken' | 'snooze' | 'open';

export interface ReminderAction extends Pick<
  ReminderEvent,
  'kind' | 'doseEventIds' | 'subjectIds'
> {
  type: ReminderActionType;
}

export interface ReminderLabels {
  channelName: string;
  insistentChannelName: string;
  taken: string;
  /** Replaces `taken` on a notification with several `doseEventIds`. */
  allTaken: string;
  snooze: string;
}

export type ScheduleResult = 'scheduled' | 'denied';

export interface ReminderScheduler {
  /** Sets the localized labels that later `schedule` calls use. Required before the first one. */
  setLabels(labels: ReminderLabels): Promise<void>;
  /**
   * Creates the notification, or replaces the one with the same id. An event that is already due
   * leaves the pending list and is displayed at once: silently if that id is already displayed.
   */
  schedule(event: ReminderEvent): Promise<ScheduleResult>;
  /** Removes a pending or delivered notification. Its id must never be scheduled again. */
  cancel(notificationId: string): Promise<void>;
  /** Removes every pending and delivered notification. */
  cancelAll(): Promise<void>;
  /** May include overdue events and, on Android, events whose alarm the system has dropped. */
  listPending(): Promise<ReminderEvent[]>;
  listDelivered(): Promise<ReminderEvent[]>;
  /** The system removes the notification on any action. `handler` also runs with no UI mounted. */
  onAction(handler: (action: ReminderAction) => Promise<void>): Unsubscribe;
  /** Reports a fired trigger: always on Android, and in the foreground only on iOS. */
  onDelivery(handler: () => Promise<void>): Unsubscribe;
  /** Reports a new clock, zone or notification setting, also to a closed app. Android only. */
  onSystemChange(handler: () => Promise<void>): Unsubscribe;
}
