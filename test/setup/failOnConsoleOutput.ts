import { format } from 'node:util';

// A test that expects output replaces the method: jest.spyOn(console, 'error').mockImplementation().
const unexpectedMessages: string[] = [];

function recordMessage(...values: unknown[]): void {
  unexpectedMessages.push(format(...values));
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
