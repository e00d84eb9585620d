import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import type { HtmlViewProps } from '@/services/native-views';

const VIEWPORT_WIDTH_PATTERN = /<meta name="viewport" content="[^"]*width=(\d+)/;

/** An iframe ignores the viewport meta tag, so this scales the document as a web view would. */
export function BrowserHtmlView({ html, label }: HtmlViewProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const viewWidth = layout?.width ?? 0;
  const documentWidth = Number(VIEWPORT_WIDTH_PATTERN.exec(html)?.[1] ?? viewWidth);
  const scale = viewWidth / documentWidth;

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      {layout !== null && viewWidth > 0 && (
        <iframe
          // Changing srcDoc in place would add an entry to the browser's history.
          key={html}
          title={label}
          srcDoc={html}
          sandbox="allow-same-origin"
          className="html-view"
          style={{
            width: documentWidth,
            height: layout.height / scale,
            transform: `scale(${scale})`,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
