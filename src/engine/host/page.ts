import { createBirpc } from 'birpc';
import { transferCalls } from './byte-store';
import type { AppForPage, PageForApp } from './protocol';
import { withPlainError } from './values';
import { createWorkers } from './workers';

declare const window: Window & { ReactNativeWebView?: { postMessage(message: string): void } };

function post(message: string): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

function listen(receive: (message: string) => void): void {
  // Android's WebView sends its events to the document. Capturing at the window hears those too, and only once.
  window.addEventListener('message', (event) => receive(event.data), { capture: true });
}

const page: PageForApp = {
  ...createWorkers((callId, fraction) => void app.progress(callId, fraction)),
  ...transferCalls,
};

const app = createBirpc<AppForPage, PageForApp>(page, {
  post,
  on: listen,
  serialize: (message) => JSON.stringify(withPlainError(message)),
  deserialize: JSON.parse,
  eventNames: ['ready', 'progress'],
  timeout: -1,
});

void app.ready();
