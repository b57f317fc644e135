// Metro resolves an imported asset to its id in the asset registry.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
/** Metro bundles an HTML file as an asset. The default export is its id for expo-asset. */
declare module '*.html' {
  const assetId: number;
  export default assetId;
}
