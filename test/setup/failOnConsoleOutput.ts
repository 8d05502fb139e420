import { format } from 'node:util';

// Warnings caused by libraries.
const IGNORED_MESSAGES = [
  // @gorhom/bottom-sheet passes dependency arrays, which Reanimated needs only in a browser.
  '[Reanimated] Dependencies should only be used on the web',
  // The test renderer has no native view tags.
  "Couldn't find the scrollable node handle id!",
  // The tab navigator sets its own state in a 32 ms timer, which can fire at any `await` of a test.
  'An update to BottomTabView inside a test was not wrapped in act',
  // The toast library's Animated view does the same when its mocked animation ends after 16 ms.
  'An update to ForwardRef inside a test was not wrapped in act',
  // FlashList commits its layout in a timer after a scroll to a row.
  'An update to ViewHolderCollection inside a test was not wrapped in act',
  'An update to ForwardRef(FlashList) inside a test was not wrapped in act',
];

// A test that expects output replaces the method: jest.spyOn(console, 'error').mockImplementation().
const unexpectedMessages: string[] = [];

function recordMessage(...values: unknown[]): void {
  const message = format(...values);
  if (!IGNORED_MESSAGES.some(prefix => message.startsWith(prefix))) {
    unexpectedMessages.push(message);
  }
}

beforeEach(() => {
  console.error = recordMessage;
  console.warn = recordMessage;
});

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error or console.warn:\n\n${messages.join('\n\n')}`);
  }
});
