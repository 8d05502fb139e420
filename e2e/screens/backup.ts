import { TEST_PASSPHRASE } from '../../dev/scenarios/testPassword';
import { BACKUP_PATH } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

export const BACKUP_FLOWS: ScreenFlow[] = [
  {
    name: 'backup',
    async run({ app, t, capture, device }) {
      await app.openTab('settings');
      await app.pressRow(t('settings:backup.title'));
      await capture('main');
      await app.pressRow(t('backup:export.doses.title'));
      await capture('CSV export', 'sheet');
      await device.setFault('fileDelay');
      await app.pressButton(t('backup:export.save'));
      await app.waitForText(t('backup:export.progress'));
      await capture('export progress');
      await device.setFault('none');
      await capture('file saved', 'toast');

      await app.pressButton(t('backup:create.title'));
      await capture('create');
      await app.fillField(t('backup:passphrase'), 'short');
      await app.pressButton(t('backup:create.save'));
      await capture('invalid passphrase');
      await app.fillField(t('backup:passphrase'), TEST_PASSPHRASE);
      await app.fillField(t('backup:create.confirmation'), TEST_PASSPHRASE);
      await device.setFault('fileDelay');
      await app.pressButton(t('backup:create.save'));
      await capture('create progress');
    },
  },
  {
    name: 'restore',
    async run({ app, t, capture }) {
      await app.openTab('settings');
      await app.pressRow(t('settings:backup.title'));
      await app.pressButton(t('backup:restore.title'));
      await capture('choose file');
      await app.chooseFile(t('backup:restore.choose'), 'package.json');
      await app.waitForText(t('backup:fileProblem.notABackup.title'));
      await capture('not a backup');
      await app.chooseFile(t('backup:restore.chooseAnother'), BACKUP_PATH);
      await app.waitForText(t('backup:restore.fileType'));
      await capture('passphrase');
      await app.fillField(t('backup:passphrase'), 'incorrect');
      await app.pressButton(t('backup:restore.open'));
      await app.waitForText(t('backup:passphraseError.wrong'));
      await capture('incorrect passphrase');
      await app.fillField(t('backup:passphrase'), TEST_PASSPHRASE);
      await app.pressButton(t('backup:restore.open'));
      await app.waitForText(t('backup:summary.title'));
      await capture('review');
      await app.pressButton(t('backup:restore.confirm'));
      await capture('replace data', 'sheet');
    },
  },
];
