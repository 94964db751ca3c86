import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { EngineHostProps } from '@/services/contracts/engine-host';

export function EngineHost({ channelRef, onMessage, onStop }: EngineHostProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const loads = useRef(0);
  useImperativeHandle(
    channelRef,
    () => ({ postMessage: (message) => frame.current?.contentWindow?.postMessage(message, '*') }),
    [],
  );

  useEffect(() => {
    function receive({ source, data }: MessageEvent<string>): void {
      if (source === frame.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  // A frame that loads a second time has lost all that it held, as a WebView does when its process dies.
  return (
    <iframe
      ref={frame}
      title="Engine"
      src="/generated/engine.html"
      sandbox="allow-scripts"
      hidden
      onLoad={() => ++loads.current > 1 && onStop()}
    />
  );
}
