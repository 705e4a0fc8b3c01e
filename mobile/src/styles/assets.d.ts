declare module '*.webp' {
  /** Metro asset id. */
  const assetId: number;
  export default assetId;
}
