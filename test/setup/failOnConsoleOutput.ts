import { format } from 'node:util';

// Warnings caused by @gorhom/bottom-sheet whenever a sheet opens.
const IGNORED_MESSAGES = [
  // It passes dependency arrays, which Reanimated needs only in a browser.
  '[Reanimated] Dependencies should only be used on the web',
  // The test renderer has no native view tags.
  "Couldn't find the scrollable node handle id!",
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
