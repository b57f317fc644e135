import type { Asset } from '@/domain/product';

export function createAsset(id: string, overrides: Partial<Asset> = {}): Asset {
  return {
    id,
    kind: 'video',
    storageKey: `video/mira/${id}`,
    fileName: `${id}.mp4`,
    contentType: 'video/mp4',
    bytes: 100,
    position: 0,
    title: id,
    durationSec: null,
    isSample: false,
    ...overrides,
  };
}
