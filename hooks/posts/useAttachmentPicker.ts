import { useMutation } from '@tanstack/react-query';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { StoredFile } from '@/domain/files';
import { limits } from '@/domain/limits';
import type { LocalFile } from '@/services/FilePicker';

/** Runs a picker and starts an upload for each file. The result has a sentence for each refusal. */
export function useAttachmentPicker(attachmentCount: number, onAdd: (file: StoredFile) => void) {
  const { translate, translateError } = useTranslation();
  const { uploadQueue } = useSession();

  async function addFiles(pickFiles: () => Promise<LocalFile[]>): Promise<string[]> {
    const limitMessage = translate('validation.too-many-attachments');
    let remainingCount = limits.maxAttachmentCount - attachmentCount;
    if (remainingCount <= 0) return [limitMessage];

    const refusals: string[] = [];
    for (const localFile of await pickFiles()) {
      if (remainingCount === 0) return [...refusals, limitMessage];
      try {
        onAdd(await uploadQueue.add(localFile));
        remainingCount -= 1;
      } catch (error) {
        refusals.push(`${localFile.fileName}: ${translateError(error)}`);
      }
    }
    return refusals;
  }

  return useMutation({ mutationFn: addFiles });
}
