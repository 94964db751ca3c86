import type { CSSProperties, ReactNode } from 'react';

const DESK: CSSProperties = { flex: 1, display: 'grid', placeItems: 'center', background: '#1E1B4B' };
const PHONE: CSSProperties = {
  width: 390,
  height: 'min(844px, 92vh)',
  border: '10px solid #000000',
  borderRadius: 36,
  background: '#000000',
};

export function isDesktopWindow(): boolean {
  return window.innerWidth > 600;
}

/** Loads this same page at a phone's size, so that the app measures a phone's window. */
export function PhoneFrame(): ReactNode {
  return (
    <div style={DESK}>
      <iframe title="Quirelock" src="/?framed" allow="camera; screen-wake-lock" style={PHONE} />
    </div>
  );
}
