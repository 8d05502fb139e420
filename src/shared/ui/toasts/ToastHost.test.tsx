import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../../test/support/renderComponent';
import { ContentHiddenContext } from '../layout/ContentHiddenContext';
import { showToast } from './showToast';
import { ToastHost } from './ToastHost';

jest.useFakeTimers();

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

function showUndoToast({ isContentHidden = false } = {}) {
  const onUndo = jest.fn();
  renderComponent(
    <ContentHiddenContext value={isContentHidden}>
      <ToastHost />
    </ContentHiddenContext>,
  );
  act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: onUndo } }));
  return onUndo;
}

beforeEach(() => announce.mockClear());

describe('ToastHost', () => {
  it('announces the message', () => {
    showUndoToast();

    expect(announce).toHaveBeenCalledWith('Deleted');
  });

  it('runs the action when its button is pressed', () => {
    const onUndo = showUndoToast();

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('removes the toast when its button is pressed', () => {
    showUndoToast();

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.queryByText('Deleted')).toBeNull();
  });

  it('shows nothing while the content is hidden', () => {
    showUndoToast({ isContentHidden: true });

    expect(screen.queryByText('Deleted')).toBeNull();
  });

  it('announces nothing while the content is hidden', () => {
    showUndoToast({ isContentHidden: true });

    expect(announce).not.toHaveBeenCalled();
  });
});
