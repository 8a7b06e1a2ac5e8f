declare module '*.ttf' {
  /** On the web, the file's address. */
  const url: string;
  export default url;
}

declare module '*.png' {
  const image: number;
  export default image;
}
