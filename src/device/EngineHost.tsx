import { Asset } from 'expo-asset';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { ignore } from '@/domain/ignore';
import type { EngineHostProps } from '@/services/contracts/engine-host';
import enginePage from '../../assets/generated/engine.html';

/** Only names the page's origin. Nothing is fetched from it. */
const BASE_URL = 'https://localhost/';
/** A page that cannot be read, or that the WebView cannot run, reports nothing. Work must not wait for it for ever. */
const PATIENCE_MS = 20_000;

async function readPage(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(enginePage).downloadAsync();
  return readAsStringAsync(localUri ?? uri);
}

export function EngineHost({ channelRef, onMessage, onStop }: EngineHostProps): ReactNode {
  const [source, setSource] = useState<{ html: string; baseUrl: string }>();
  const watchdog = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    watchdog.current = setTimeout(onStop, PATIENCE_MS);
    readPage().then((html) => setSource({ html, baseUrl: BASE_URL }), ignore);
    return () => clearTimeout(watchdog.current);
  }, [onStop]);
  if (!source) return null;
  return (
    <View aria-hidden style={styles.outOfSight}>
      <WebView
        ref={channelRef as Ref<WebView>}
        source={source}
        onMessage={({ nativeEvent }) => {
          clearTimeout(watchdog.current);
          onMessage(nativeEvent.data);
        }}
        onRenderProcessGone={onStop}
        onContentProcessDidTerminate={onStop}
        // An address outside this list would open in the system's browser, so all are listed and then refused.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
        fraudulentWebsiteWarningEnabled={false}
        allowFileAccess={false}
        incognito
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS never loads a view that is hidden or has no size.
  outOfSight: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
