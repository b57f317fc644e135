/** Widths in pixels at which the storefront serves an uploaded image. */
export const IMAGE_WIDTHS = [96, 288, 480, 800, 1200] as const;
export type ImageWidth = (typeof IMAGE_WIDTHS)[number];

// `baseUrl` has no trailing slash and may have a path prefix.

export function getPageUrl(baseUrl: string, handle: string): string {
  return `${baseUrl}/${handle}`;
}

export function getProductUrl(baseUrl: string, handle: string, productId: string): string {
  return `${baseUrl}/${handle}/p/${productId}`;
}

export function getSellerDetailsUrl(baseUrl: string, handle: string): string {
  return `${baseUrl}/${handle}/seller`;
}

export function getImageUrl(baseUrl: string, storageKey: string, width: ImageWidth): string {
  return `${baseUrl}/-/media/${width}/${storageKey}`;
}

export function getPolicyUrl(baseUrl: string, policy: 'terms' | 'privacy'): string {
  return `${baseUrl}/-/${policy}`;
}

export const ACCOUNT_DELETION_PATH = '/-/delete-account';

export function getContactUrl(baseUrl: string): string {
  return `${baseUrl}/-/contact`;
}

export function removeUrlScheme(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
