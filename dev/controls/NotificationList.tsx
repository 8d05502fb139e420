import { type ReactElement, useEffect, useState } from 'react';

import type { ReminderEvent, ReminderLabels } from '../../src/shared/platform/ReminderScheduler';
import type { PreviewDevice } from '../device/PreviewDevice';
import { NotificationBanner } from './NotificationBanner';

interface NotificationListProps {
  events: ReminderEvent[];
  labels: ReminderLabels;
  device: PreviewDevice;
}

const COLLAPSE_DELAY_MS = 10_000;

/** Collapses after a delay, as a phone's banners do, so that it does not cover the app's header. */
export function NotificationList({ events, labels, device }: NotificationListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsExpanded(false), COLLAPSE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isExpanded]);

  if (!isExpanded) {
    return (
      <button className="notification-count" onClick={() => setIsExpanded(true)}>
        Notifications: {events.length}
      </button>
    );
  }
  return (
    <section className="notification-list" aria-label="Delivered notifications">
      {events.map(event => (
        <NotificationBanner key={event.id} event={event} labels={labels} device={device} />
      ))}
    </section>
  );
}
