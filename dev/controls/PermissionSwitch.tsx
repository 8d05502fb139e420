import type { ReactElement } from 'react';

import type { PermissionAnswer } from '../../test/fakes/DeviceState';

interface PermissionSwitchProps {
  label: string;
  isGranted: boolean;
  onChange: (answer: PermissionAnswer) => void;
}

export function PermissionSwitch({
  label,
  isGranted,
  onChange,
}: PermissionSwitchProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isGranted}
        onChange={event => onChange(event.target.checked ? 'granted' : 'denied')}
      />
    </label>
  );
}
