import type { ReactElement } from 'react';

import { FIRST_LAUNCH } from '../launchOptions';

interface StartupErrorProps {
  message: string;
}

export function StartupError({ message }: StartupErrorProps): ReactElement {
  return (
    <div className="startup-error" role="alert">
      <h1>The preview could not start</h1>
      <p>{message}</p>
      <a href={`?scenario=${FIRST_LAUNCH}`}>Erase the simulated device and start again</a>
    </div>
  );
}
