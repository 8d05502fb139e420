import { screen } from '@testing-library/react-native';

import { pressControl, selectOption } from '../support/controls';
import { renderApp, renderTab, restartApp } from '../support/renderApp';
import { startAppWithProfile } from '../support/TestApp';

it('translates the open screen without a restart', async () => {
  await renderTab(await startAppWithProfile(), 'Settings');

  await selectOption('Language', 'Español');

  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Borrar todos los datos' })).toBeVisible();
});

it('translates a screen that was mounted before the change', async () => {
  await renderTab(await startAppWithProfile(), 'Settings');

  await selectOption('Language', 'Русский');
  await pressControl('tab', 'Сегодня');

  expect(screen.getByText('Сегодня приёмов нет — добавьте лекарство')).toBeVisible();
});

it('keeps the chosen language after a restart', async () => {
  const app = await startAppWithProfile();
  await renderTab(app, 'Settings');
  await selectOption('Language', 'Deutsch');

  await restartApp(app);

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
