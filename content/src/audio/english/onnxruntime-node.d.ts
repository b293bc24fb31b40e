// Release 1.17.0 omits its declarations; the package re-exports onnxruntime-common.
declare module 'onnxruntime-node' {
  export * from 'onnxruntime-common';
}
