import { TEST_PASSWORD } from '../dev/scenarios/testPassword';
import { expect, test } from './support/fixtures';

test('a backup replaces a damaged database behind the lock', async ({ app, page, preview }) => {
  await preview.open({ scenario: 'locked', now: '2027-02-01T09:05:00-05:00' });
  await preview.loadDatabase(Buffer.from('This text replaced the database.'));
  await app.submitPassword(TEST_PASSWORD);
  await app.pressButton('Restore a backup');
  await app.openBackup();
  await app.pressButton('Restore this backup');
  await app.waitForText('Backup restored');

  await preview.restart();
  await app.submitPassword(TEST_PASSWORD);

  await expect(page.getByRole('heading', { name: /Zoë/ })).toBeVisible();
});
