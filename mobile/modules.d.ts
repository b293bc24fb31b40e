/// <reference types="expo/types" />

// The package's `types` path for single icons does not resolve.
declare module '@tabler/icons-react-native/*' {
  const icon: import('@tabler/icons-react-native').Icon;
  export default icon;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
