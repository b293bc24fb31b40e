declare module '*.mp3' {
  /** An expo-audio source: an asset id on a phone and, despite this type, a path in a browser. */
  const assetId: number;
  export default assetId;
}
