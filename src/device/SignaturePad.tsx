import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { SignaturePadProps } from '@/services/contracts/signature-pad';

/** The library's own page has buttons, a frame and two images with no address. This one can load nothing. */
function barePage(script: string): string {
  return `<!doctype html><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
    <meta http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:">
    <style>
      body { margin: 0; -webkit-user-select: none; user-select: none }
      canvas { position: fixed; width: 100%; height: 100% }
    </style>
    <div id="signature-pad"><canvas></canvas></div>
    <script>${script}</script>`;
}

export function SignaturePad({ controlRef, color, thickness, onStroke, onBlank, onPng }: SignaturePadProps): ReactNode {
  const canvas = useRef<SignatureViewRef>(null);
  const [loads, setLoads] = useState(0);

  // A pen handed over as a prop would reload the page, and erase the drawing.
  useEffect(() => {
    if (loads === 0) return;
    canvas.current?.changePenColor(color);
    // These are radii, for a fast and for a slow stroke.
    canvas.current?.changePenSize(0.3 * thickness, 0.7 * thickness);
  }, [loads, color, thickness]);

  useImperativeHandle(controlRef, () => ({
    undo: () => canvas.current?.undo(),
    clear: () => canvas.current?.clearSignature(),
    requestPng: () => canvas.current?.readSignature(),
  }));

  return (
    <SignatureCanvas
      ref={canvas}
      customHtml={barePage}
      imageType="image/png"
      trimWhitespace
      minDistance={2}
      onEnd={onStroke}
      onOK={onPng}
      onEmpty={onBlank}
      onLoadEnd={() => {
        setLoads((count) => count + 1);
        onBlank();
      }}
      webviewContainerStyle={{ backgroundColor: 'transparent' }}
      webviewProps={{
        incognito: true,
        fraudulentWebsiteWarningEnabled: false,
        onRenderProcessGone: () => canvas.current?.reinitialize(),
      }}
    />
  );
}
