import { expect, test } from './support/fixtures';
import { tapInSequence } from './support/tapInSequence';

// Animations stay on, since a sheet slides under the finger between these intervals.
for (const intervalMs of [170, 290]) {
  function doubleTap(locator) {
    return tapInSequence(locator, locator, intervalMs);
  }

  test.describe(`two taps ${intervalMs} ms apart`, () => {
    test.beforeEach(({ preview }) =>
      preview.open({ scenario: 'demo', now: '2027-02-01T18:55:00-05:00' }),
    );

    test('on "Restore this backup" leave its confirmation open', async ({ app }) => {
      await app.openTab('settings');
      await app.pressRow('Backup and export');
      await app.pressButton('Restore a backup');
      await app.openBackup();

      await doubleTap(app.getButton('Restore this backup'));

      await expect(app.getButton('Replace my data')).toBeInViewport();
    });

    test('on "Delete medicine" leave its confirmation open', async ({ app }) => {
      await app.openTab('medicines');
      await app.pressRow('Lisinopril');

      await doubleTap(app.getButton('Delete medicine'));

      await expect(app.getButton('Delete, keep history')).toBeInViewport();
    });

    test('on "Delete this dose" leave its confirmation open', async ({ app, page }) => {
      await app.openTab('medicines');
      await app.pressButton('History');
      await app.pressRow('Lisinopril');

      await doubleTap(app.getRow('Delete this dose'));

      await expect(page.getByRole('dialog', { name: 'Delete this dose?' })).toBeInViewport();
    });

    test('on a taken row leave it taken', async ({ app, page }) => {
      await doubleTap(app.getRow('Lisinopril'));

      await expect(page.getByRole('radio', { name: 'Taken' })).toBeChecked();
    });

    test('on Take leave the following dose pending', async ({ app, page }) => {
      await doubleTap(app.getButton('Take: Insulin aspart'));

      await expect(page.getByText('Insulin aspart taken')).toBeVisible();
      await expect(
        page.getByRole('button', { name: /^Metformin.*8:00 PM, Pending/ }),
      ).toBeVisible();
    });

    test('on Save store one reading', async ({ app, page }) => {
      await app.openTab('health');
      await app.pressButton('Log reading');
      await page.getByLabel('Systolic, mmHg').pressSequentially('1187652');

      await doubleTap(app.getButton('Save reading'));

      await expect(page.getByRole('button', { name: /118\/76 mmHg.*Pulse 52/ })).toHaveCount(1);
    });

    test('on an arrow step back two weeks', async ({ app, page }) => {
      await app.openTab('insights');

      await doubleTap(app.getButton('Previous week'));

      await expect(page.getByLabel(/January 18/)).toBeVisible();
    });
  });

  test.describe(`with nine due doses, two taps ${intervalMs} ms apart`, () => {
    test.beforeEach(({ preview }) =>
      preview.open({ scenario: 'polypharmacy', now: '2027-02-01T07:55:00-05:00' }),
    );

    test('on Undo take no other dose', async ({ app, page }) => {
      await app.pressRow('Taken: ');

      await doubleTap(app.getButton('Undo'));

      await expect(page.getByText('0 of 36 taken')).toBeVisible();
    });

    test('on two rows take both doses', async ({ page }) => {
      const takenButtons = page.getByRole('button', { name: /^Taken: / });

      await tapInSequence(takenButtons.nth(1), takenButtons.nth(0), intervalMs);

      await expect(page.getByText('2 of 36 taken')).toBeVisible();
    });
  });
}
