import { screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { renderComponent } from '../../../../test/support/renderComponent';
import { createI18n } from '../../i18n/createI18n';
import { TextField } from './TextField';

it.each([
  ['next', 'Weiter'],
  ['done', 'Fertig'],
])('translates the %s key above the iOS number pad', (enterKeyHint, expectedLabel) => {
  renderComponent(
    <I18nextProvider i18n={createI18n('de')}>
      <TextField label="Dosis" inputMode="decimal" enterKeyHint={enterKeyHint} />
    </I18nextProvider>,
  );

  expect(screen.getByLabelText('Dosis')).toHaveProp('inputAccessoryViewButtonLabel', expectedLabel);
});
