import moment from 'moment-timezone';
import type { ReactElement } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/time/durations';
import type { Simulator } from '../device/createSimulator';
import { SelectField } from './SelectField';

interface ClockControlsProps {
  simulator: Simulator;
}

const TIME_STEPS_MS = { '+10 min': 10 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };
const TIME_ZONES = moment.tz.names();

export function ClockControls({ simulator: { state, device } }: ClockControlsProps): ReactElement {
  const localNow = moment.tz(state.nowMs, state.timeZone).format(moment.HTML5_FMT.DATETIME_LOCAL);
  const nextEvent = state.pendingEvents.find(event => event.triggerAt > state.nowMs);

  function setTime(instantMs: number): void {
    void device.setTime(new Date(instantMs).toISOString());
  }

  function submitLocalTime(formData: FormData): void {
    setTime(moment.tz(formData.get('localTime') as string, state.timeZone).valueOf());
  }

  return (
    <section>
      <h2>Clock</h2>
      <form className="button-row" action={submitLocalTime}>
        <input
          key={localNow}
          type="datetime-local"
          name="localTime"
          aria-label="Device time"
          defaultValue={localNow}
          required
        />
        <button type="submit">Set</button>
      </form>
      <div className="button-row">
        {Object.entries(TIME_STEPS_MS).map(([label, stepMs]) => (
          <button key={label} onClick={() => setTime(state.nowMs + stepMs)}>
            {label}
          </button>
        ))}
      </div>
      <button disabled={!nextEvent} onClick={nextEvent && (() => setTime(nextEvent.triggerAt))}>
        Jump to the next alert ({state.pendingEvents.length} scheduled)
      </button>
      <SelectField
        label="Time zone"
        value={state.timeZone}
        options={TIME_ZONES}
        onChange={device.setTimeZone}
      />
    </section>
  );
}
