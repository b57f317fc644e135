import { deviceFileStorage } from '@/services/device/deviceFileStorage';

const mockDisk = {
  files: new Map<string, string>(),
  remainingStepCount: Infinity,
  freeBytes: Infinity,
};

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

    delete() {
      mockDisk.files.delete(this.uri);
    }

    copy(destination: File) {
      return Promise.resolve().then(() => destination.write(this.textSync()));
    }

    move(destination: File) {
      return Promise.resolve().then(() => this.moveSync(destination));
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

  const Paths = {
    document: 'documents',
    get availableDiskSpace() {
      return mockDisk.freeBytes;
    },
  };
  return { File, Paths };
});

async function crashDuringWrite(text: string, completedStepCount: number) {
  mockDisk.remainingStepCount = completedStepCount;
  await expect(deviceFileStorage.writeText('queue.json', text)).rejects.toThrow('crashed');
  mockDisk.remainingStepCount = Infinity;
}

beforeEach(async () => {
  mockDisk.files.clear();
  Object.assign(mockDisk, { remainingStepCount: Infinity, freeBytes: Infinity });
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

test("a picker's copy is moved", async () => {
  mockDisk.files.set('cache/lesson', 'video');

  await deviceFileStorage.moveFile('cache/lesson', 'lesson.mp4');

  expect([...mockDisk.files.keys()]).toEqual(['documents/queue.json', 'documents/lesson.mp4']);
});

test("the user's original is copied and kept", async () => {
  mockDisk.files.set('content://lesson', 'video');

  await deviceFileStorage.moveFile('content://lesson', 'lesson.mp4');

  expect(Object.fromEntries(mockDisk.files)).toMatchObject({
    'content://lesson': 'video',
    'documents/lesson.mp4': 'video',
  });
});

test("the user's original is never removed", async () => {
  mockDisk.files.set('content://lesson', 'video');

  await deviceFileStorage.removeFile('content://lesson');

  expect(mockDisk.files.get('content://lesson')).toBe('video');
});

test.each([
  [0, 'storage-full'],
  [Infinity, 'file-unreadable'],
])('a failed copy with %p free bytes rejects with %s', async (freeBytes, code) => {
  Object.assign(mockDisk, { remainingStepCount: 1, freeBytes });

  const result = deviceFileStorage.moveFile('content://lesson', 'lesson.mp4');

  await expect(result).rejects.toMatchObject({ code });
  expect(mockDisk.files.has('documents/lesson.mp4')).toBe(false);
});
