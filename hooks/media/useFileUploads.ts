import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '@/contexts/connectivity';
import { useServices } from '@/contexts/services';

import { createUploadQueue, type UploadListener } from './createUploadQueue';
import { type FileUpload, isUploadActive, isUploadResumable } from './fileUpload';

/** One screen's uploads, which unmounting cancels. `onUploaded` is read at the first render. */
export function useFileUploads(onUploaded: UploadListener) {
  const services = useServices();
  const isOnline = useIsOnline();
  const [queue] = useState(() => createUploadQueue(services, onUploaded));
  const uploads = useStore(queue.store);
  const stopWaitingRef = useRef<() => void>(null);

  useEffect(() => {
    if (isOnline) queue.store.getState().filter(isUploadResumable).forEach(queue.resumeUpload);
  }, [queue, isOnline]);

  useEffect(
    () => () => {
      stopWaitingRef.current?.();
      queue.store.getState().forEach(queue.cancelUpload);
    },
    [queue],
  );

  function stopWaiting() {
    stopWaitingRef.current?.();
  }

  /** Resolves to `true` when every file is stored, and to `false` after a failure or `stopWaiting`. */
  function waitForUploads(): Promise<boolean> {
    stopWaiting();
    return new Promise((resolve) => {
      const unsubscribe = queue.store.subscribe(checkUploads);

      function finishWaiting(isStored: boolean) {
        unsubscribe();
        resolve(isStored);
      }

      function checkUploads(currentUploads: FileUpload[]) {
        if (!currentUploads.some(isUploadActive)) finishWaiting(currentUploads.length === 0);
      }

      stopWaitingRef.current = () => finishWaiting(false);
      checkUploads(queue.store.getState());
    });
  }

  function cancelUpload(upload: FileUpload) {
    stopWaiting();
    queue.cancelUpload(upload);
  }

  const { addFile, resumeUpload } = queue;
  return { uploads, addFile, resumeUpload, cancelUpload, waitForUploads, stopWaiting };
}

export type FileUploads = ReturnType<typeof useFileUploads>;
