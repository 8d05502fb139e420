import { fireEvent, screen } from '@testing-library/react-native';

import { mockAndroidBackButton } from '../../../../test/support/mockAndroidBackButton';
import { renderComponent } from '../../../../test/support/renderComponent';
import { ContentHiddenContext } from '../layout/ContentHiddenContext';
import { Text } from '../text/Text';
import { BottomSheet } from './BottomSheet';

function buildScreen({ isOpen = true, isContentHidden = false, onClose = jest.fn() }) {
  return (
    <ContentHiddenContext value={isContentHidden}>
      <Text>Screen content</Text>
      <BottomSheet isOpen={isOpen} onClose={onClose} title="Dose">
        <Text>Sheet content</Text>
      </BottomSheet>
    </ContentHiddenContext>
  );
}

async function renderOpenSheet() {
  const onClose = jest.fn();
  renderComponent(buildScreen({ onClose }));
  await screen.findByRole('heading', { name: 'Dose' });
  return onClose;
}

afterEach(() => jest.restoreAllMocks());

describe('BottomSheet', () => {
  it('hides the screen under it from screen readers', async () => {
    await renderOpenSheet();

    expect(screen.queryByText('Screen content')).toBeNull();
  });

  it('removes its content when isOpen turns false', async () => {
    await renderOpenSheet();

    screen.rerender(buildScreen({ isOpen: false }));

    expect(screen.queryByText('Sheet content', { includeHiddenElements: true })).toBeNull();
  });

  it('does not call onClose when its owner closes it', async () => {
    const onClose = await renderOpenSheet();

    screen.rerender(buildScreen({ isOpen: false, onClose }));

    expect(onClose).not.toHaveBeenCalled();
  });

  it('opens again directly after closing', async () => {
    await renderOpenSheet();
    screen.rerender(buildScreen({ isOpen: false }));

    screen.rerender(buildScreen({ isOpen: true }));

    expect(await screen.findByText('Sheet content')).toBeOnTheScreen();
  });

  it('calls onClose when the backdrop is pressed', async () => {
    const onClose = await renderOpenSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('calls onClose on Android back', async () => {
    const pressBackButton = mockAndroidBackButton();
    const onClose = await renderOpenSheet();

    pressBackButton();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('ignores Android back while the content is hidden', async () => {
    const pressBackButton = mockAndroidBackButton();
    const onClose = await renderOpenSheet();
    screen.rerender(buildScreen({ isContentHidden: true, onClose }));

    pressBackButton();

    expect(onClose).not.toHaveBeenCalled();
  });
});
