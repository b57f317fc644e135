export const BYTES_PER_MEGABYTE = 1024 ** 2;

/** Input limits. `firestore.rules` repeats the ones that apply to direct client writes. */
export const limits = {
  minHandleLength: 3,
  maxHandleLength: 30,
  minPasswordLength: 8,
  maxPasswordLength: 128,
  maxEmailLength: 254,
  maxDisplayNameLength: 100,
  maxTitleLength: 100,
  maxBioLength: 500,
  maxLinkLength: 2_048,
  maxRejectReasonLength: 1_000,
  maxFileNameLength: 255,
  maxBlockCount: 200,
  maxProductCount: 1_000,
  maxAssetCount: 200,
  minPriceKrw: 1_000,
  maxPriceKrw: 10_000_000,
  maxDescriptionBytes: 100 * 1024,
  maxDescriptionDepth: 20,
  maxImageBytes: 50 * BYTES_PER_MEGABYTE,
  maxFileBytes: 500 * BYTES_PER_MEGABYTE,
  maxCheckoutsPerMinute: 20,
  maxWebSignInsPerMinute: 10,
} as const;
