import { limits } from '@/domain/limits';
import { assertAssetAllowed } from '@/domain/productAssets';
import { useFileImport } from '@/hooks/media/useFileImport';

import type { ProductFormState } from './useProductForm';

/** The file's name without its extension, truncated before a split surrogate pair. */
function getDefaultLessonTitle(fileName: string): string {
  const stem = fileName.replace(/\.\w+$/, '').replaceAll('_', ' ');
  return stem.slice(0, limits.maxTitleLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Appends picked files to the form's assets, whichever step is open by then. */
export function useAssetImport({ form, values }: ProductFormState) {
  return useFileImport({
    availableCount: limits.maxAssetCount - values.assets.length,
    limitCode: 'too-many-files',
    assertFileAllowed: (localFile) => assertAssetAllowed(values.type, localFile),
    onAdded(file, { durationSec = null }) {
      const title = values.type === 'lecture' ? getDefaultLessonTitle(file.fileName) : '';
      const asset = { ...file, title, durationSec, isSample: false };
      form.setFieldValue('assets', (assets) => [...assets, asset]);
    },
  });
}
