const NEW_FILE_IMAGES = 'img[src^="blob:"]:not([decoding])';

/** A phone decodes a photo away from the screen's thread. A browser must be asked to, and expo-image does not ask. */
export function decodeImagesAside(): void {
  new MutationObserver(() => {
    for (const image of document.querySelectorAll(NEW_FILE_IMAGES)) image.setAttribute('decoding', 'async');
  }).observe(document.body, { childList: true, subtree: true });
}
