// The default export is the bundler's reference to the image, valid as an Image source.
declare module '*.webp' {
  const source: number;
  export default source;
}

declare module '*.png' {
  const source: number;
  export default source;
}
