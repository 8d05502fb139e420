import { TEST_PASSWORD } from '../../dev/scenarios/testPassword';
import type { ScreenFlow } from './ScreenFlow';

export const LOCK_FLOWS: ScreenFlow[] = [
  {
    name: 'lock settings',
    async run({ app, t, capture, device }) {
      await app.openTab('settings');
      await app.pressRow(t('lock:settings.title'));
      await capture('modes');
      await app.selectOption(t('lock:settings.biometric.faceId'));
      await capture('set password');
      await app.pressButton(t('lock:setPassword.submit'));
      await capture('missing password');
      await app.fillField(t('lock:fields.newPassword'), TEST_PASSWORD);
      await app.fillField(t('lock:fields.confirmation'), TEST_PASSWORD);
      await app.pressButton(t('lock:setPassword.submit'));
      await capture('lock enabled', 'toast');
      await app.selectOption(t('lock:settings.off'));
      await capture('change mode');
      await app.goBack();
      await app.goBack();
      await app.pressRow(t('lock:changePassword.title'));
      await capture('change password');

      await device.setBiometricOutcome('cancel');
      await device.setAppState('background');
      await capture('privacy cover');
      await device.setTime('2027-01-08T12:58:00-05:00');
      await device.setAppState('active');
      await app.waitForText(t('lock:biometrics.use.faceId'));
      await capture('biometric unlock');
      await device.setBiometricOutcome('changed');
      await app.pressButton(t('lock:biometrics.use.faceId'));
      await capture('changed enrollment');
    },
  },
  {
    name: 'lock screen',
    launchOptions: { scenario: 'locked' },
    async run({ app, t, capture, device }) {
      await app.waitForText(t('lock:lockScreen.title'));
      await capture('password');
      await app.pressButton(t('lock:lockScreen.forgotPassword'));
      await capture('forgotten password', 'sheet');
      await app.closeSheet();

      await app.failUnlockAttempts(1);
      await app.waitForText(t('lock:failures.incorrectPassword'));
      await capture('incorrect password');
      await app.failUnlockAttempts(4);
      await capture('blocked');

      await device.setTime('2027-01-08T12:58:00-05:00');
      await device.setFault('keychainError');
      await app.submitPassword(TEST_PASSWORD);
      await app.waitForText(t('lock:failures.checkFailed'));
      await capture('keychain error');

      await device.setFault('none');
      await device.setBiometricOutcome('none');
      await app.pressButton(t('common:retry'));
      await app.openTab('settings');
      await app.pressRow(t('lock:settings.title'));
      await capture('no biometrics');
    },
  },
  {
    name: 'erase',
    async run({ app, t, capture, device }) {
      await app.openTab('settings');
      await app.pressRow(t('settings:erase'));
      await capture('first confirmation', 'sheet');
      await app.pressButton(t('lock:erase.start'));
      await app.waitForText(t('lock:erase.final.title'));
      await capture('second confirmation', 'sheet');
      await device.setFault('fileDelay');
      await app.pressButton(t('lock:erase.final.confirm'));
      await app.waitForText(t('lock:erase.running'));
      await capture('running');
      await device.setFault('fileError');
      await app.waitForText(t('lock:erase.unfinished.title'));
      await capture('unfinished');
    },
  },
];
