/** Reads the words in a picture of a page. It must work on the device, and keep neither the picture nor the words. */
export interface TextRecognizer {
  /** Takes a JPEG data URI. Gives lines in reading order, with a blank one between paragraphs, or '' for none. */
  recognize(imageUri: string): Promise<string>;
}
