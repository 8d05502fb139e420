import { screen } from '@testing-library/react-native';

import { renderApp, startAppWithProfile } from '../support/renderApp';
import { pressControl, renderSettings, selectOption } from '../support/settings';

it('translates the open screen without a restart', async () => {
  await renderSettings(await startAppWithProfile());

  await selectOption('Language', 'Español');

  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Borrar todos los datos' })).toBeVisible();
});

it('translates a screen that was mounted before the change', async () => {
  await renderSettings(await startAppWithProfile());

  await selectOption('Language', 'Русский');
  await pressControl('tab', 'Сегодня');

  expect(screen.getByText('Сегодня приёмов нет — добавьте лекарство')).toBeVisible();
});

it('keeps the chosen language after a restart', async () => {
  const app = await startAppWithProfile();
  await renderSettings(app);
  await selectOption('Language', 'Deutsch');

  screen.unmount();
  await app.restartProcess();
  await renderApp(app);

  expect(await screen.findByRole('tab', { name: 'Heute' })).toBeVisible();
});

it('defaults to the device language', async () => {
  const app = await startAppWithProfile();
  app.services.locale.setLocale('pt-BR');

  await renderApp(app);

  expect(await screen.findByRole('tab', { name: 'Hoje' })).toBeVisible();
});

it('defaults to English if the device language is not supported', async () => {
  const app = await startAppWithProfile();
  app.services.locale.setLocale('ja-JP');

  await renderApp(app);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeVisible();
});
