/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.woff2' {
  const asset: string;
  export default asset;
}
