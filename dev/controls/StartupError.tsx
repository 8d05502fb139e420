import type { ReactElement } from 'react';

interface StartupErrorProps {
  message: string;
}

export function StartupError({ message }: StartupErrorProps): ReactElement {
  return (
    <div className="startup-error" role="alert">
      <h1>The preview could not start</h1>
      <p>{message}</p>
      <a href="?scenario=empty">Erase the simulated device and start again</a>
    </div>
  );
}
