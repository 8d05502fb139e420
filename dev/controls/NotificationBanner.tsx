import type { ReactElement } from 'react';

import type {
  ReminderActionType,
  ReminderEvent,
  ReminderLabels,
} from '../../src/shared/platform/ReminderScheduler';
import type { PreviewDevice } from '../device/PreviewDevice';

export const APP_ICON_URL = new URL('../favicon.svg', import.meta.url).href;

interface NotificationBannerProps {
  event: ReminderEvent;
  labels: ReminderLabels;
  device: PreviewDevice;
}

export function NotificationBanner({
  event,
  labels,
  device,
}: NotificationBannerProps): ReactElement {
  const doseCount = event.doseEventIds.length;

  function pressAction(type: ReminderActionType): void {
    void device.pressNotificationAction(event.id, type);
  }

  return (
    <article className="notification">
      <button className="notification-content" onClick={() => pressAction('open')}>
        <img src={APP_ICON_URL} alt="" />
        <strong>{event.title}</strong>
        <span>{event.body}</span>
      </button>
      <button
        className="notification-dismiss"
        aria-label="Dismiss notification"
        onClick={() => device.dismissNotification(event.id)}
      >
        ×
      </button>
      {doseCount > 0 && (
        <footer>
          <button onClick={() => pressAction('taken')}>
            {doseCount > 1 ? labels.allTaken : labels.taken}
          </button>
          <button onClick={() => pressAction('snooze')}>{labels.snooze}</button>
        </footer>
      )}
    </article>
  );
}
