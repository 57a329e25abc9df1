declare module '*.ttf' {
  /** Metro's asset ID on a phone, and the asset's URL in a browser. */
  const asset: number | string;
  export default asset;
}
