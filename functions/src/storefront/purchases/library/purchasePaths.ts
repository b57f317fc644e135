export const PURCHASES_PATH = '/-/purchases';

export function getPurchasePath(entitlementId: string): string {
  return `${PURCHASES_PATH}/${entitlementId}`;
}

export function getCancellationPath(entitlementId: string): string {
  return `${getPurchasePath(entitlementId)}/cancel`;
}

export function getDownloadPath(storageKey: string): string {
  return `${PURCHASES_PATH}/downloads/${storageKey}`;
}
