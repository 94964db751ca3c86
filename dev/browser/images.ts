/** A phone decodes a picture away from the screen's thread. A browser must be asked to, and expo-image does not ask. */
export function decodeImagesAside(): void {
  new MutationObserver(() => {
    for (const image of document.images) if (image.decoding !== 'async') image.decoding = 'async';
  }).observe(document.body, { childList: true, subtree: true });
}
