import { act, screen } from '@testing-library/react-native';

import { darkColors, lightColors } from '../../src/shared/theme/colors';
import { pressControl, selectOption } from '../support/controls';
import { renderTab, restartApp } from '../support/renderApp';
import { startAppWithProfile } from '../support/TestApp';

function getTitle() {
  return screen.getByRole('heading', { name: 'Settings' });
}

it.each([
  ['Dark', 'light', darkColors],
  ['Light', 'dark', lightColors],
])('applies %s on a %s phone', async (optionName, colorScheme, expectedColors) => {
  await renderTab(await startAppWithProfile({ colorScheme }), 'Settings');

  await selectOption('Theme', optionName);

  expect(getTitle()).toHaveStyle({ color: expectedColors.textPrimary });
});

it('keeps the chosen theme after a restart', async () => {
  const app = await startAppWithProfile({ colorScheme: 'light' });
  await renderTab(app, 'Settings');
  await selectOption('Theme', 'Dark');

  await restartApp(app);
  await pressControl('tab', 'Settings');

  expect(getTitle()).toHaveStyle({ color: darkColors.textPrimary });
});

it('follows the phone by default', async () => {
  const app = await startAppWithProfile({ colorScheme: 'light' });
  await renderTab(app, 'Settings');

  act(() => app.services.appearance.setDeviceColorScheme('dark'));

  expect(getTitle()).toHaveStyle({ color: darkColors.textPrimary });
});
