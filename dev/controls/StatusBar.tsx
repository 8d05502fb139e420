import type { ReactElement } from 'react';

import type { LocalTime } from '../../src/shared/time/localTime';

interface StatusBarProps {
  time: LocalTime;
}

/** The shapes mask a filter that turns black or white, whichever contrasts with the app below. */
export function StatusBar({ time }: StatusBarProps): ReactElement {
  return (
    <div aria-hidden>
      <div className="status-bar">
        <svg width="0" height="0">
          <mask id="status-bar-shapes" fill="white">
            <text x="68" y="33" textAnchor="middle">
              {time}
            </text>
            <rect x="296" y="29" width="3" height="4" rx="1" />
            <rect x="301" y="27" width="3" height="6" rx="1" />
            <rect x="306" y="24" width="3" height="9" rx="1" />
            <rect x="311" y="21" width="3" height="12" rx="1" />
            <rect x="324" y="21" width="25" height="12" rx="4" />
            <rect x="350" y="25" width="2" height="4" rx="1" />
          </mask>
        </svg>
      </div>
      <div className="camera-cutout" />
      <div className="home-indicator" />
    </div>
  );
}
