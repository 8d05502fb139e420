import type { AppDriver } from './AppDriver';

/** Two pressures and a weight, a row with a typo, and a row without a value. */
export const DIARY_LINES = [
  'My diary',
  'Date;Time;Upper;Lower;MAP;Weight (kg)',
  '03.01.2025;07:20;148;92;111;81,5',
  '14.06.2025;07:25;1380;85;102;',
  '15.06.2025;07:25;;;;',
  '02.01.2026;evening;139;88;105;',
];

export const AMBIGUOUS_LINES = ['date,weight', '03/04/2026,176', '05/04/2026,175'];

export const TWO_PEOPLE_LINES = [
  'Date;Prénom;Tension',
  '14/12/2026 8h05;Hélène;13/8',
  '14/12/2026 8h15;Marcel;15/9',
];

export async function openImport(app: AppDriver): Promise<void> {
  await app.openTab('health');
  await app.pressButton(app.t('readings:manage.title'));
  await app.page.getByText(app.t('import:entrySummary')).click();
}

/** Presses "Choose file" or "Choose another file", whichever the screen has. */
export async function chooseImportFile(
  app: AppDriver,
  lines: string[],
  name = 'diary.csv',
): Promise<void> {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app
    .getButton(app.t('import:choose'))
    .or(app.getButton(app.t('import:chooseAnother')))
    .click();
  await (
    await chooserPromise
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
