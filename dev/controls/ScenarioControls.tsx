import capitalize from 'lodash/capitalize';
import lowerCase from 'lodash/lowerCase';
import { type ReactElement, useState } from 'react';

import type { Simulator } from '../device/createSimulator';
import { SCENARIO_NAMES } from '../scenarios/seedScenario';
import { TEST_PASSWORD } from '../scenarios/testPassword';
import { SelectField } from './SelectField';

interface ScenarioControlsProps {
  simulator: Simulator;
}

export function ScenarioControls({
  simulator: { state, device },
}: ScenarioControlsProps): ReactElement {
  const [platform, setPlatform] = useState(state.platform);

  return (
    <section>
      <h2>Replace the data with a scenario</h2>
      <div className="button-row">
        {SCENARIO_NAMES.map(scenario => (
          <button key={scenario} onClick={() => device.resetScenario(scenario, platform)}>
            {capitalize(lowerCase(scenario))}
          </button>
        ))}
      </div>
      <p>
        The password of “Locked” is <code>{TEST_PASSWORD}</code>
      </p>
      <SelectField
        label="Load it on"
        value={platform}
        options={['ios', 'android']}
        onChange={value => setPlatform(value)}
      />
    </section>
  );
}
