declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
