import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/support/renderComponent';
import { Skeleton } from './Skeleton';

jest.useFakeTimers();

describe('Skeleton', () => {
  it('shows nothing for the first 149 ms', () => {
    renderComponent(<Skeleton />);

    act(() => jest.advanceTimersByTime(149));

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('appears after 150 ms', () => {
    renderComponent(<Skeleton />);

    act(() => jest.advanceTimersByTime(150));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});
