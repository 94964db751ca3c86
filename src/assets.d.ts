declare module '*.html' {
  const asset: number;
  export default asset;
}

declare module '*/generated/licences.json' {
  const licences: { name: string; licence: string; text: string }[];
  export default licences;
}
