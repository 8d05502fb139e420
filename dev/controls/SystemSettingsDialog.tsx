import { type ReactElement, useState } from 'react';

import type { SystemSettingsPage } from '../../src/shared/platform/permissions';
import type { Simulator } from '../device/createSimulator';
import { SystemDialog } from '../standIns/SystemDialog';

interface SystemSettingsDialogProps {
  simulator: Simulator;
}

const PAGE_NAMES: Record<SystemSettingsPage, string> = {
  app: 'app permissions',
  notifications: 'notifications',
  notificationChannel: 'the reminder category',
  insistentChannel: 'the insistent reminder category',
  exactAlarms: 'alarms and reminders',
  batteryOptimization: 'battery use',
  dateAndTime: 'date and time',
};

/** Stands in for the settings page that the app opened last. */
export function SystemSettingsDialog({
  simulator,
}: SystemSettingsDialogProps): ReactElement | null {
  const { state, fakes, device } = simulator;
  const { openedPages } = fakes.systemSettings;
  const [closedPageCount, setClosedPageCount] = useState(0);
  const page = openedPages.slice(closedPageCount).at(-1);

  function closeDialog(): void {
    setClosedPageCount(openedPages.length);
  }

  function grantPermission(): void {
    if (page === 'notifications') {
      device.setNotificationPermission('granted');
    } else if (page === 'exactAlarms') {
      device.setExactAlarmPermission('granted');
    } else if (page === 'insistentChannel') {
      device.setInsistentChannelPermission('granted');
    } else if (page === 'app') {
      device.setPhotoPermission('granted');
    }
    closeDialog();
  }

  if (!page) {
    return null;
  }
  return (
    <SystemDialog
      title="Phone settings"
      confirmLabel="Allow"
      cancelLabel="Back to the app"
      colorScheme={state.colorScheme}
      onConfirm={grantPermission}
      onCancel={closeDialog}
    >
      <p>A phone now opens its settings for {PAGE_NAMES[page]}.</p>
    </SystemDialog>
  );
}
