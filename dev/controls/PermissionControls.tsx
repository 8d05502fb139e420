import type { ReactElement } from 'react';

import type { Simulator } from '../device/createSimulator';
import { PermissionSwitch } from './PermissionSwitch';
import { SelectField } from './SelectField';

interface PermissionControlsProps {
  simulator: Simulator;
}

export function PermissionControls({
  simulator: { state, device },
}: PermissionControlsProps): ReactElement {
  const { areNotificationsAllowed, areExactAlarmsAllowed, isInsistentChannelAllowed } =
    state.permissionStatus;

  return (
    <section>
      <h2>Permissions</h2>
      <PermissionSwitch
        label={state.promptAnswer ? 'Notifications, once asked' : 'Notifications'}
        isGranted={areNotificationsAllowed || state.promptAnswer === 'granted'}
        onChange={device.setNotificationPermission}
      />
      {areExactAlarmsAllowed !== null && (
        <PermissionSwitch
          label="Exact alarms"
          isGranted={areExactAlarmsAllowed}
          onChange={device.setExactAlarmPermission}
        />
      )}
      {isInsistentChannelAllowed !== null && (
        <PermissionSwitch
          label="Insistent reminders"
          isGranted={isInsistentChannelAllowed}
          onChange={device.setInsistentChannelPermission}
        />
      )}
      <PermissionSwitch
        label="Photos and camera"
        isGranted={state.isPhotoAccessAllowed}
        onChange={device.setPhotoPermission}
      />
      <SelectField
        label="Biometrics"
        value={state.biometricOutcome}
        options={['success', 'cancel', 'none', 'changed']}
        onChange={device.setBiometricOutcome}
      />
    </section>
  );
}
