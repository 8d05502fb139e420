import { screen } from '@testing-library/react-native';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { pressButton } from '../../../../test/support/controls';
import { renderComponent } from '../../../../test/support/renderComponent';
import { Notice } from './Notice';
import { NoticeStack } from './NoticeStack';

function OptionalNotice({ message, isShown = true }) {
  return isShown ? <Notice icon={Info} message={message} /> : null;
}

function DismissibleNotice({ message }) {
  const [isShown, setIsShown] = useState(true);

  return isShown && <Notice icon={Info} message={message} onDismiss={() => setIsShown(false)} />;
}

function listMessages() {
  return screen.getAllByText(/^Message/).map(text => text.props.children);
}

beforeEach(() => {
  renderComponent(
    <NoticeStack>
      <OptionalNotice message="Message 1" isShown={false} />
      <DismissibleNotice message="Message 2" />
      <OptionalNotice message="Message 3" />
      <OptionalNotice message="Message 4" />
    </NoticeStack>,
  );
});

it('shows only the first notice', () => {
  expect(listMessages()).toEqual(['Message 2']);
});

it('reveals the other notices on request', async () => {
  await pressButton('2 more notices');

  expect(listMessages()).toEqual(['Message 2', 'Message 3', 'Message 4']);
});

it('shows the next notice once the first is dismissed', async () => {
  await pressButton('Dismiss');

  expect(listMessages()).toEqual(['Message 3']);
});
