import { LauncherError } from '@/dev/launcher/LauncherError';
import { supervise } from '@/dev/launcher/supervise';

let printError: jest.SpyInstance;

beforeEach(() => {
  printError = jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => {
  printError.mockRestore();
  process.exitCode = undefined;
});

test('cleanups run in reverse order', async () => {
  const events: string[] = [];

  await supervise((supervisor) => {
    supervisor.addCleanup(() => void events.push('stop emulators'));
    supervisor.addCleanup(() => void events.push('save data'));
    return Promise.resolve();
  });

  expect(events).toEqual(['save data', 'stop emulators']);
});

test('a failed cleanup does not skip the others', async () => {
  const stopEmulators = jest.fn();

  await supervise((supervisor) => {
    supervisor.addCleanup(stopEmulators);
    supervisor.addCleanup(() => Promise.reject(new LauncherError('The export failed.')));
    return Promise.resolve();
  });

  expect(stopEmulators).toHaveBeenCalledTimes(1);
});

test('only the first failure is printed', async () => {
  await supervise((supervisor) => {
    supervisor.reportFailure(new LauncherError('Metro exited.'));
    return Promise.reject(new Error('The operation was aborted.'));
  });

  expect(printError.mock.calls).toEqual([['Metro exited.']]);
});

test('a failed task sets the exit code', async () => {
  await supervise(() => Promise.reject(new LauncherError('Port 8080 is in use.')));

  expect(process.exitCode).toBe(1);
});
