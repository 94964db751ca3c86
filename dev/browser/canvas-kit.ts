declare const CanvasKitInit: () => Promise<unknown>;

export async function loadCanvasKit(): Promise<void> {
  await new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: '/generated/canvaskit.js', onload, onerror }),
    );
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
