import { withTimeout } from '../timeout';

const createError = () => new Error('Timed out');

beforeEach(() => void jest.useFakeTimers());

test('rejects when the promise is still pending after the timeout', async () => {
  const result = withTimeout(new Promise(() => undefined), 1000, createError);
  jest.advanceTimersByTime(1000);
  await expect(result).rejects.toThrow('Timed out');
});

test('resolves with the value of a promise that settles in time', async () => {
  await expect(withTimeout(Promise.resolve('value'), 1000, createError)).resolves.toBe('value');
});
