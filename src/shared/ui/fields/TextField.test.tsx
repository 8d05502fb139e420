import { screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Dimensions } from 'react-native';

import { renderComponent } from '../../../../test/support/renderComponent';
import { createI18n } from '../../i18n/createI18n';
import { LargeTextProvider } from '../layout/useIsTextLarge';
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

it('gives the typed text the room of its suffix at a large text size', () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });

  renderComponent(
    <LargeTextProvider>
      <TextField label="Amount" suffix="tablets" />
    </LargeTextProvider>,
  );

  expect(screen.getByText(/tablets/)).toHaveTextContent('Amount (tablets)');
});
