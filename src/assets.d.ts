/** Metro resolves an imported asset to its numeric module id. */
declare module '*.db' {
  const assetModuleId: number;
  export default assetModuleId;
}
