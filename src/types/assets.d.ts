// Metro resolves an asset import to a numeric asset id.

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.data' {
  const assetId: number;
  export default assetId;
}
