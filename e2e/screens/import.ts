import {
  AMBIGUOUS_LINES,
  chooseImportFile,
  DIARY_LINES,
  openImport,
  TWO_PEOPLE_LINES,
} from '../support/importFiles';
import type { ScreenFlow } from './ScreenFlow';

export const IMPORT_FLOWS: ScreenFlow[] = [
  {
    name: 'import',
    async run({ app, t, capture }) {
      await openImport(app);
      await capture('choose file');
      await chooseImportFile(app, DIARY_LINES);
      await app.waitForText(t('import:leftOut.title'));
      await capture('review');
      await app.pressRow(t('import:leftOut.unreadable', { count: 1 }));
      await capture('rows left out', 'sheet');
      await app.closeSheet();
      await app.pressRow('MAP');
      await capture('column role', 'sheet');
      await app.closeSheet();
      await app.pressButton(t('import:confirm', { count: 3 }));
      await capture('imported', 'toast');

      await openImport(app);
      await capture('imported files');
      await app.pressButton(t('import:undo.actionFor', { fileName: 'diary.csv' }));
      await capture('undo', 'sheet');
      await app.closeSheet();
      await chooseImportFile(app, DIARY_LINES);
      await app.waitForText(t('import:warning.nothingNew.title'));
      await capture('nothing new');
    },
  },
  {
    name: 'import after a deletion',
    launchOptions: { scenario: 'demo' },
    async run({ app, t, capture }) {
      const lines = ['Date,INR', '2026-12-14 08:00,2.5'];
      await openImport(app);
      await chooseImportFile(app, lines);
      await app.pressButton(t('import:confirm', { count: 1 }));
      await app.selectOption(t('readings:kind.inr'));
      await app.pressRow(t('readings:kind.inr'));
      await app.pressButton(t('readings:editor.delete'));
      await openImport(app);
      await app.pressButton(t('import:undo.actionFor', { fileName: 'diary.csv' }));
      await capture('undo', 'sheet');
      await app.closeSheet();
      await chooseImportFile(app, lines);
      await app.pressRow(t('import:leftOut.deleted', { count: 1 }));
      await capture('rows left out', 'sheet');
    },
  },
  {
    name: 'import problems',
    async run({ app, t, capture }) {
      await openImport(app);
      await chooseImportFile(app, ['PK\x03\x04'], 'diary.xlsx');
      await app.waitForText(t('import:fileProblem.workbook.title'));
      await capture('workbook');
      await chooseImportFile(app, ['Date,Note', '2026-12-14,"dizzy', '2026-12-15,']);
      await app.waitForText(t('import:fileProblem.unclosedQuote.title'));
      await capture('unclosed quote');
      await chooseImportFile(app, AMBIGUOUS_LINES);
      await app.waitForText(t('import:question.dateOrder'));
      await capture('questions');
      await chooseImportFile(app, TWO_PEOPLE_LINES);
      await app.selectOption('Hélène');
      await app.waitForText(t('import:leftOut.title'));
      await capture('two people');
      await chooseImportFile(app, ['14/12/2026,142,88']);
      await app.waitForText(t('import:warning.noValueColumn.title'));
      await capture('no headers');

      await chooseImportFile(app, ['Date,BP', 'Dec 14,142/88']);
      await app.waitForText(t('import:warning.noDateColumn.title'));
      await capture('no dates');
      // The dialog is left open, which holds the progress card.
      const chooserPromise = app.page.waitForEvent('filechooser');
      await app.pressButton(t('import:chooseAnother'));
      await chooserPromise;
      await capture('progress');
    },
  },
];
