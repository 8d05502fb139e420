import { environmentManager, notifyManager } from '@tanstack/react-query';

// By default the cache notifies React in a timer, which would fire outside a test's `act` scope.
notifyManager.setScheduler(queueMicrotask);

// In server mode the cache sets no garbage-collection timers, which would keep Jest running.
environmentManager.setIsServer(() => true);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The library's components take a third of the render time. test/native/drawings.test.tsx uses them.
jest.mock('react-native-svg', () => {
  const names = [
    'Circle',
    'Defs',
    'Ellipse',
    'G',
    'Line',
    'LinearGradient',
    'Path',
    'Polygon',
    'Polyline',
    'Rect',
    'Stop',
    'Svg',
    'Text',
  ];
  const hostComponents = Object.fromEntries(names.map(name => [name, `Svg.${name}`]));
  return { __esModule: true, default: hostComponents.Svg, ...hostComponents };
});

// The preset's `performance.now` is a `jest.fn`, which would record each call by React's scheduler.
performance.now = Date.now;

// React's development build captures a stack for each element. Jest's limit is 100, Node's is 10.
Error.stackTraceLimit = 10;
