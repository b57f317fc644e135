import { ActionError, type ErrorCode } from './errors';
import { type ContentType, getContentTypeByName, uploadPolicies } from './files';
import type { ProductType } from './product';

const assetPolicies: Partial<
  Record<ProductType, { contentTypes: ContentType[]; errorCode: ErrorCode }>
> = {
  lecture: { contentTypes: uploadPolicies.video.contentTypes, errorCode: 'video-type-unsupported' },
  pdf: { contentTypes: ['application/pdf'], errorCode: 'pdf-type-unsupported' },
  sheet_music: {
    contentTypes: ['application/pdf', 'image/png', 'image/jpeg'],
    errorCode: 'sheet-music-type-unsupported',
  },
  ebook: {
    contentTypes: ['application/pdf', 'application/epub+zip'],
    errorCode: 'ebook-type-unsupported',
  },
};

/** A file that is only picked has no `contentType`, and is judged by its extension. */
interface AssetCandidate {
  fileName: string;
  contentType?: ContentType;
}

export function isAssetAllowed(type: ProductType, file: AssetCandidate): boolean {
  const contentType = file.contentType ?? getContentTypeByName(file.fileName);
  return assetPolicies[type]?.contentTypes.some((allowed) => allowed === contentType) ?? false;
}

/** Throws the code whose sentence names the formats of `type`. */
export function assertAssetAllowed(type: ProductType, file: AssetCandidate): void {
  if (isAssetAllowed(type, file)) return;
  throw new ActionError(
    assetPolicies[type]?.errorCode ?? 'invalid-input',
    `A product of type ${type} does not accept the format of ${file.fileName}.`,
  );
}
