import { format } from 'node:util';

// React reports missing keys, updates outside `act` and caught render errors only to the console.
let errorMessages = [];

beforeEach(() => {
  errorMessages = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => errorMessages.push(format(...args)));
});

afterEach(() => {
  if (errorMessages.length > 0) throw new Error(`Unexpected console.error: ${errorMessages[0]}`);
});
