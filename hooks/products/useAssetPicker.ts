import { useMutation } from '@tanstack/react-query';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { limits } from '@/domain/limits';
import type { ProductType } from '@/domain/product';
import { assertAssetAllowed } from '@/domain/productAssets';
import type { AssetDraft } from '@/domain/productDraft';
import type { LocalFile } from '@/services/FilePicker';

/** The file's name without its extension, truncated before a split surrogate pair. */
function getDefaultLessonTitle(fileName: string): string {
  const stem = fileName.replace(/\.\w+$/, '').replaceAll('_', ' ');
  return stem.slice(0, limits.maxTitleLength).replace(/[\uD800-\uDBFF]$/, '');
}

interface AssetPickerOptions {
  type: ProductType;
  assetCount: number;
  onAdded: (asset: AssetDraft) => void;
}

/** Picks files and queues their uploads. The mutation's data lists the refused ones. */
export function useAssetPicker({ type, assetCount, onAdded }: AssetPickerOptions) {
  const { translate, translateError } = useTranslation();
  const { filePicker } = useServices();
  const { uploadQueue } = useSession();
  const isLecture = type === 'lecture';

  async function addFile(localFile: LocalFile): Promise<void> {
    assertAssetAllowed(type, localFile);
    const file = await uploadQueue.add(localFile);
    const title = isLecture ? getDefaultLessonTitle(file.fileName) : '';
    onAdded({ ...file, title, durationSec: localFile.durationSec ?? null, isSample: false });
  }

  async function pickAssets() {
    const files = await filePicker.pickFiles(isLecture ? 'video' : 'file');
    const refusals: { fileName: string; reason: string }[] = [];
    let availableCount = limits.maxAssetCount - assetCount;

    for (const file of files) {
      const reason =
        availableCount > 0
          ? await addFile(file).then(() => null, translateError)
          : translate('validation.too-many-files');
      if (reason === null) availableCount -= 1;
      else refusals.push({ fileName: file.fileName.normalize('NFC'), reason });
    }
    return refusals;
  }

  return useMutation({ mutationFn: pickAssets });
}
