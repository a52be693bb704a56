import { format } from 'node:util';

// React reports missing keys, updates outside `act` and caught render errors only to the console.
let errorMessages = [];

beforeEach(() => {
  errorMessages = [];
  // `clearMocks` keeps a `mockImplementationOnce` that the previous test did not consume.
  jest.spyOn(console, 'error').mockReset();
  console.error.mockImplementation((...args) => errorMessages.push(format(...args)));
});

afterEach(() => {
  if (errorMessages.length > 0) throw new Error(`Unexpected console.error: ${errorMessages[0]}`);
});
