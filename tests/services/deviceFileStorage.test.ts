import { deviceFileStorage } from '@/services/device/deviceFileStorage';

const mockDisk = { files: new Map<string, string>(), remainingStepCount: Infinity };

// Models the native module, whose write truncates first and whose overwriting move deletes first.
jest.mock('expo-file-system', () => {
  function runStep(step: () => void) {
    if (mockDisk.remainingStepCount === 0) throw new Error('The process has crashed.');
    mockDisk.remainingStepCount -= 1;
    step();
  }

  class File {
    readonly parentDirectory = { create: () => undefined };
    readonly uri: string;

    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }

    get exists() {
      return mockDisk.files.has(this.uri);
    }

    textSync() {
      return mockDisk.files.get(this.uri)!;
    }

    write(text: string) {
      runStep(() => mockDisk.files.set(this.uri, ''));
      runStep(() => mockDisk.files.set(this.uri, text));
    }

    moveSync(destination: File, { overwrite = false } = {}) {
      if (overwrite) runStep(() => mockDisk.files.delete(destination.uri));
      if (destination.exists) throw new Error(`${destination.uri} already exists.`);
      runStep(() => {
        mockDisk.files.set(destination.uri, this.textSync());
        mockDisk.files.delete(this.uri);
      });
    }
  }

  return { File, Paths: { document: 'documents' } };
});

async function crashDuringWrite(text: string, completedStepCount: number) {
  mockDisk.remainingStepCount = completedStepCount;
  await expect(deviceFileStorage.writeText('queue.json', text)).rejects.toThrow('crashed');
  mockDisk.remainingStepCount = Infinity;
}

beforeEach(async () => {
  mockDisk.files.clear();
  await deviceFileStorage.writeText('queue.json', 'old');
});

test('a missing file reads as null', async () => {
  expect(await deviceFileStorage.readText('missing.json')).toBeNull();
});

test.each([
  [0, 'old'],
  [1, 'old'],
  [2, 'old'],
  [3, 'new'],
  [4, 'new'],
])(
  'after a crash at step %i of a write, the file reads as "%s"',
  async (stepCount, expectedText) => {
    await crashDuringWrite('new', stepCount);

    expect(await deviceFileStorage.readText('queue.json')).toBe(expectedText);
  },
);

test('a write succeeds after an interrupted one', async () => {
  await crashDuringWrite('interrupted', 4);

  await deviceFileStorage.writeText('queue.json', 'new');

  expect(await deviceFileStorage.readText('queue.json')).toBe('new');
});
