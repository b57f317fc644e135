/** Metro bundles an HTML file as an asset. The default export is its id for expo-asset. */
declare module '*.html' {
  const assetId: number;
  export default assetId;
}
