import { act, screen } from '@testing-library/react-native';

import { darkColors, lightColors } from '../../src/shared/theme/colors';
import { startAppWithProfile } from '../support/renderApp';
import { renderSettings, restartToSettings, selectOption } from '../support/settings';

function getTitle() {
  return screen.getByRole('heading', { name: 'Settings' });
}

it.each([
  ['Dark', 'light', darkColors],
  ['Light', 'dark', lightColors],
])('applies %s on a %s phone', async (optionName, colorScheme, expectedColors) => {
  await renderSettings(await startAppWithProfile({ colorScheme }));

  await selectOption('Theme', optionName);

  expect(getTitle()).toHaveStyle({ color: expectedColors.textPrimary });
});

it('keeps the chosen theme after a restart', async () => {
  const app = await startAppWithProfile({ colorScheme: 'light' });
  await renderSettings(app);
  await selectOption('Theme', 'Dark');

  await restartToSettings(app);

  expect(getTitle()).toHaveStyle({ color: darkColors.textPrimary });
});

it('follows the phone by default', async () => {
  const app = await startAppWithProfile({ colorScheme: 'light' });
  await renderSettings(app);

  act(() => app.services.appearance.setDeviceColorScheme('dark'));

  expect(getTitle()).toHaveStyle({ color: darkColors.textPrimary });
});
