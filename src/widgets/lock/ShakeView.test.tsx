import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ShakeView } from './ShakeView';

jest.useFakeTimers();

function getOffsetAfter(elapsedMs) {
  act(() => jest.advanceTimersByTime(elapsedMs));
  return getAnimatedStyle(screen.root).transform[0].translateX;
}

beforeEach(() => {
  render(<ShakeView shouldShake />);
});

it('moves sideways while it shakes', () => {
  expect(getOffsetAfter(50)).toBeLessThan(0);
});

it('ends at its original position', () => {
  expect(getOffsetAfter(500)).toBe(0);
});
