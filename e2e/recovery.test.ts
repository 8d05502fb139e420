import { TEST_PASSWORD } from '../dev/scenarios/testPassword';
import { expect, test } from './support/fixtures';

async function unlockApp(app) {
  await app.fillField('Password', TEST_PASSWORD);
  await app.pressButton('Unlock');
}

test.beforeEach(async ({ app, preview }) => {
  await preview.open({ scenario: 'locked', now: '2027-02-01T09:05:00-05:00' });
  await preview.loadDatabase(Buffer.from('This text replaced the database.'));
  await unlockApp(app);
});

test('a backup replaces a damaged database behind the lock', async ({ app, page, preview }) => {
  await app.pressButton('Restore a backup');
  await app.chooseFile('Choose file', 'test/backup/fixtures/format-1.doselight');
  await app.fillField('Passphrase', 'café on the corner');
  await app.pressButton('Open backup');
  await app.pressButton('Restore this backup');
  await app.waitForText('Backup restored');

  await preview.restart();
  await unlockApp(app);

  await expect(page.getByRole('heading', { name: /Zoë/ })).toBeVisible();
});

test('an erase replaces a damaged database', async ({ app, page, preview }) => {
  await app.pressButton('Erase all data');
  await app.waitForText('Erase all data?');
  await app.pressButton('Erase all data');
  await app.pressButton('Erase everything');
  await app.waitForText('Your name');

  await preview.restart();

  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
});
