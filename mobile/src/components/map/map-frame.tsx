import mapPage from '@assets/map/hub-map.html';
import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { Button } from '@/components/common/button';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import type { MapFrameProps } from './map-frame-props';

/**
 * In a release build this makes no request: iOS returns the file in the app bundle, and Android
 * copies the raw resource into the cache directory.
 */
async function loadPageUri(): Promise<string | null> {
  const asset = await Asset.fromModule(mapPage).downloadAsync();
  return asset.localUri;
}

export function MapFrame({ fragment, title, isInteractive }: MapFrameProps): ReactNode {
  const { t } = useTranslation();
  const page = useQuery({
    queryKey: ['map-page'],
    queryFn: loadPageUri,
    staleTime: Infinity,
    retry: false,
  });
  // The OS may end the web content process of a background app, which leaves the WebView blank.
  const [webViewKey, remountWebView] = useReducer((key: number) => key + 1, 0);

  if (page.isError) {
    return (
      <View style={styles.error}>
        <Text color="textSoft" align="center">
          {t('map.loadFailed')}
        </Text>
        {isInteractive && (
          <Button title={t('common.retry')} variant="outline" onPress={() => page.refetch()} />
        )}
      </View>
    );
  }
  if (!page.data) return null;

  return (
    <WebView
      key={webViewKey}
      aria-label={title}
      source={{ uri: page.data + fragment }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowingReadAccessToURL={page.data}
      dataDetectorTypes={['none']}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
  error: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
