import { createStore } from 'zustand/vanilla';

import type { StoredFile, UploadPurpose } from '@/domain/files';
import type { AppServices } from '@/services/AppServices';
import type { LocalFile } from '@/services/FilePicker';
import type { UploadTask } from '@/services/MediaStore';

import { createFileUpload, type FileUpload, getUploadFailure, recordProgress } from './fileUpload';

export type UploadListener = (storedFile: StoredFile, purpose: UploadPurpose) => void;

/** Sends one file of each purpose at a time, which keeps their order and bounds the memory. */
export function createUploadQueue(
  { mediaStore, crashReporter }: Pick<AppServices, 'mediaStore' | 'crashReporter'>,
  onUploaded: UploadListener,
) {
  const store = createStore<FileUpload[]>(() => []);
  const tasks = new Map<string, UploadTask>();

  function setUploads(update: (uploads: FileUpload[]) => FileUpload[]) {
    store.setState(update, true);
  }

  function updateUpload(id: string, update: (upload: FileUpload) => FileUpload) {
    setUploads((uploads) => uploads.map((upload) => (upload.id === id ? update(upload) : upload)));
  }

  function removeUpload(id: string) {
    tasks.delete(id);
    setUploads((uploads) => uploads.filter((upload) => upload.id !== id));
  }

  async function sendUpload({ id, file }: FileUpload) {
    updateUpload(id, (upload) => ({ ...upload, status: 'sending', attemptStart: null }));
    const failedTask = tasks.get(id);
    const task = failedTask
      ? mediaStore.resume(failedTask.id)
      : mediaStore.upload(file, ({ transferredBytes }) =>
          updateUpload(id, (upload) => recordProgress(upload, transferredBytes, Date.now())),
        );
    tasks.set(id, task);

    try {
      const storedFile = await task.result;
      if (tasks.has(id)) onUploaded(storedFile, file.purpose);
      removeUpload(id);
    } catch (error) {
      const failure = getUploadFailure(error);
      if (failure === 'errors.unexpected') crashReporter.reportError(error);
      updateUpload(id, (upload) => ({ ...upload, status: 'failed', failure }));
    }
    sendNextUpload(file.purpose);
  }

  function sendNextUpload(purpose: UploadPurpose) {
    const uploads = store.getState().filter(({ file }) => file.purpose === purpose);
    if (uploads.some(({ status }) => status === 'sending')) return;
    const nextUpload = uploads.find(({ status }) => status === 'waiting');
    if (nextUpload) void sendUpload(nextUpload);
  }

  return {
    store,

    addFile: (file: LocalFile) => {
      setUploads((uploads) => [...uploads, createFileUpload(file)]);
      sendNextUpload(file.purpose);
    },

    resumeUpload: ({ id, file }: FileUpload) => {
      updateUpload(id, (upload) => ({ ...upload, status: 'waiting', failure: null }));
      sendNextUpload(file.purpose);
    },

    cancelUpload: ({ id }: FileUpload) => {
      tasks.get(id)?.cancel();
      removeUpload(id);
    },
  };
}
