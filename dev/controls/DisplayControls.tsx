import type { ReactElement } from 'react';

import type { Simulator } from '../device/createSimulator';
import { SelectField } from './SelectField';

interface DisplayControlsProps {
  simulator: Simulator;
}

const LOCALE_TAGS = ['en-US', 'en-GB', 'es-ES', 'de-DE', 'fr-FR', 'pt-BR', 'ru-RU', 'ja-JP'];

export function DisplayControls({
  simulator: { state, device },
}: DisplayControlsProps): ReactElement {
  return (
    <section>
      <h2>Display</h2>
      <SelectField
        label="Color scheme"
        value={state.colorScheme}
        options={['light', 'dark']}
        onChange={device.setColorScheme}
      />
      <SelectField
        label="Device locale"
        value={state.localeTag}
        options={LOCALE_TAGS}
        onChange={locale => device.restart({ locale })}
      />
      <SelectField
        label="Text scale"
        value={String(state.textScale)}
        options={['1', '1.3', '1.5', '2']}
        onChange={textScale => device.restart({ textScale: Number(textScale) })}
      />
    </section>
  );
}
