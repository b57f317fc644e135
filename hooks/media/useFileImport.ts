import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { StoredFile } from '@/domain/files';
import type { ValidationCode } from '@/domain/validation';
import type { LocalFile } from '@/services/FilePicker';

interface FileImportOptions {
  /** How many more files the form accepts. */
  availableCount: number;
  limitCode: ValidationCode;
  assertFileAllowed?: (localFile: LocalFile) => void;
  onAdded: (file: StoredFile, localFile: LocalFile) => void;
}

/**
 * Runs a picker and queues an upload for each file. The mutation's data has a sentence for each
 * refusal. Android copies each file first, so the mutation can be pending for minutes.
 */
export function useFileImport(options: FileImportOptions) {
  const { availableCount, limitCode, assertFileAllowed, onAdded } = options;
  const { translate, translateError } = useTranslation();
  const { uploadQueue } = useSession();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function importFile(localFile: LocalFile): Promise<void> {
    assertFileAllowed?.(localFile);
    const file = await uploadQueue.add(localFile);
    if (isMountedRef.current) onAdded(file, localFile);
    else uploadQueue.cancel(file.storageKey);
  }

  async function importFiles(pickFiles: () => Promise<LocalFile[]>): Promise<string[]> {
    const limitMessage = translate(`validation.${limitCode}`);
    if (availableCount <= 0) return [limitMessage];

    const refusals: string[] = [];
    let addedCount = 0;
    for (const localFile of await pickFiles()) {
      if (!isMountedRef.current) break;
      if (addedCount === availableCount) return [limitMessage, ...refusals];
      try {
        await importFile(localFile);
        addedCount += 1;
      } catch (error) {
        refusals.push(`${localFile.fileName.normalize('NFC')}: ${translateError(error)}`);
      }
    }
    return refusals;
  }

  return useMutation({ mutationFn: importFiles });
}

export type FileImport = ReturnType<typeof useFileImport>;
