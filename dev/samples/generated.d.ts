declare module '*/generated/samples.json' {
  const samples: import('./catalogue').SampleDocument[];
  export default samples;
}
