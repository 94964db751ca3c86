export const SAMPLE_PASSWORD = 'secret12';

export interface SampleDocument {
  name: string;
  base64: string;
}
