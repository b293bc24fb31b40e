declare module '*.mp3' {
  /** The bundler's asset reference, which expo-audio accepts as a source. */
  const assetId: number;
  export default assetId;
}
