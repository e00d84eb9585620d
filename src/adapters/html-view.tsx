import { useState, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '@/services/native-views';

/** The URL of a document that is loaded from a string. */
const INLINE_DOCUMENT_URL = 'about:blank';

export function HtmlView({ html, label }: HtmlViewProps): ReactNode {
  // A web view stays blank after the system kills its process, until it is mounted again.
  const [mountCount, setMountCount] = useState(0);
  const remountView = (): void => setMountCount((count) => count + 1);

  return (
    <WebView
      key={mountCount}
      source={{ html }}
      accessibilityLabel={label}
      javaScriptEnabled={false}
      // The library opens a URL outside this list in the browser, so the list must match all.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_DOCUMENT_URL}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      // Android would otherwise apply the phone's font scale, and differ from the PDF.
      textZoom={100}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      onContentProcessDidTerminate={remountView}
      onRenderProcessGone={remountView}
    />
  );
}
