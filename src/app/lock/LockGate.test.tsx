import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { advanceClock } from '../../../test/support/lock';
import { isLockScreenShown, suspendApp } from '../../../test/support/lockScreens';
import { mockAndroidBackButton } from '../../../test/support/mockAndroidBackButton';
import { TestApp } from '../../../test/support/TestApp';
import { saveLockState } from '../../commands/lock/saveLockState';
import { confirmAuthentication } from '../../features/lock/authenticationSlice';
import { ServicesContext } from '../../shared/platform/PlatformServices';
import { Button } from '../../shared/ui/buttons/Button';
import { TextField } from '../../shared/ui/fields/TextField';
import { DateTimePickerModal } from '../../shared/ui/pickers/DateTimePickerModal';
import { BottomSheet } from '../../shared/ui/sheets/BottomSheet';
import { Text } from '../../shared/ui/text/Text';
import { showToast } from '../../shared/ui/toasts/showToast';
import { ToastHost } from '../../shared/ui/toasts/ToastHost';
import { AppearanceProvider } from '../providers/AppearanceProvider';
import { DataProviders } from '../providers/DataProviders';
import { LockGate } from './LockGate';

const WITH_HIDDEN = { includeHiddenElements: true };

let app;

async function renderGate(content = <Text>Metformin</Text>, appStatus = 'active') {
  render(
    <ServicesContext value={app.services}>
      <DataProviders context={app.context}>
        <AppearanceProvider language="en" theme="light">
          <LockGate>
            <BottomSheetModalProvider>{content}</BottomSheetModalProvider>
          </LockGate>
        </AppearanceProvider>
      </DataProviders>
    </ServicesContext>,
    { wrapper: GestureHandlerRootView },
  );
  await act(async () => app.services.appState.setStatus(appStatus));
}

beforeEach(async () => {
  app = await TestApp.start();
  await saveLockState(app.context, { lockMode: 'password' });
});

afterEach(() => jest.restoreAllMocks());

it('never renders its content at a cold start', async () => {
  const Content = jest.fn();

  await renderGate(<Content />);

  expect(Content).not.toHaveBeenCalled();
});

it('does not lock while the lock is off', async () => {
  await saveLockState(app.context, { lockMode: 'off' });
  await renderGate();

  await suspendApp(app, 61);

  expect(isLockScreenShown()).toBe(false);
});

it.each(['inactive', 'background'])('shows no biometric prompt in the state %s', async status => {
  await saveLockState(app.context, { lockMode: 'biometric' });

  await renderGate(null, status);

  expect(app.services.biometrics.authenticationCount).toBe(0);
});

describe('after unlocking', () => {
  beforeEach(() => {
    app.context.store.dispatch(confirmAuthentication());
  });

  it('stays open after 59 s in the background', async () => {
    await renderGate();

    await suspendApp(app, 59);

    expect(screen.getByText('Metformin')).toBeVisible();
  });

  it.each([60, 61, -1])('locks after %i s in the background', async seconds => {
    await renderGate();

    await suspendApp(app, seconds);

    expect(isLockScreenShown()).toBe(true);
  });

  it('stays open after 61 s under a system dialog', async () => {
    await renderGate();
    act(() => app.services.appState.setStatus('inactive'));

    advanceClock(app, 61);
    act(() => app.services.appState.setStatus('active'));

    expect(isLockScreenShown()).toBe(false);
  });

  it('locks when the UI mounts again 61 s later in the same process', async () => {
    await renderGate();
    screen.unmount();
    app.services.appState.setStatus('background');
    advanceClock(app, 61);

    await renderGate();

    expect(isLockScreenShown()).toBe(true);
  });

  it.each(['inactive', 'background'])('covers the content in the state %s', async status => {
    await renderGate();

    act(() => app.services.appState.setStatus(status));

    expect(screen.getByTestId('privacyCover')).toBeVisible();
  });

  it('blanks the snapshot in the Android app switcher', async () => {
    await renderGate();

    expect(app.services.screenPrivacy.isAppSwitcherHidden).toBe(true);
  });

  it('hides an open sheet when it locks', async () => {
    await renderGate(<BottomSheet isOpen onClose={jest.fn()} title="Metformin" />);
    await screen.findByText('Metformin');

    await suspendApp(app, 61);

    expect(screen.queryByText('Metformin')).toBeNull();
  });

  it('removes an open picker when it locks', async () => {
    await renderGate(<DateTimePickerModal isOpen mode="time" value="08:00" title="Dose time" />);

    await suspendApp(app, 61);

    expect(screen.queryByLabelText('Dose time', WITH_HIDDEN)).toBeNull();
  });

  it('removes a toast when it locks', async () => {
    await renderGate(<ToastHost />);
    act(() => showToast({ message: 'Metformin taken' }));

    await suspendApp(app, 61);

    expect(screen.queryByText('Metformin taken', WITH_HIDDEN)).toBeNull();
  });

  it('displays no toast that is requested while locked', async () => {
    await renderGate(<ToastHost />);
    await suspendApp(app, 61);

    act(() => showToast({ message: 'Metformin taken' }));

    expect(screen.queryByText('Metformin taken', WITH_HIDDEN)).toBeNull();
  });

  it('displays an error that was requested while locked once it unlocks', async () => {
    await renderGate(<ToastHost />);
    await suspendApp(app, 61);
    act(() => showToast({ tone: 'danger', message: 'Not saved' }));

    await act(async () => app.context.store.dispatch(confirmAuthentication()));

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('does not repeat an error that was displayed before it locked', async () => {
    await renderGate(<ToastHost />);
    act(() => showToast({ tone: 'danger', message: 'Not saved' }));
    await suspendApp(app, 61);

    await act(async () => app.context.store.dispatch(confirmAuthentication()));

    expect(screen.queryByText('Not saved')).toBeNull();
  });

  it.each([
    ['button', <Button label="Dose" onPress={jest.fn()} />],
    ['field', <TextField label="Dose" />],
  ])('keeps keyboard focus out of a hidden %s', async (_description, control) => {
    await renderGate(control);

    await suspendApp(app, 61);

    expect(screen.getByLabelText('Dose', WITH_HIDDEN)).toBeDisabled();
  });

  it('ignores a press on hidden content', async () => {
    const onPress = jest.fn();
    await renderGate(<Text onPress={onPress}>Metformin</Text>);
    await suspendApp(app, 61);

    fireEvent.press(screen.getByText('Metformin', WITH_HIDDEN));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('dismisses the keyboard when it locks', async () => {
    await renderGate();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await suspendApp(app, 61);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps Android back from the hidden navigator', async () => {
    const pressBackButton = mockAndroidBackButton();
    const handleNavigatorBack = jest.fn();
    await renderGate();
    BackHandler.addEventListener('hardwareBackPress', handleNavigatorBack);
    await suspendApp(app, 61);

    pressBackButton();

    expect(handleNavigatorBack).not.toHaveBeenCalled();
  });
});
