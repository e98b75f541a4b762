import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useColors } from '../theme/use-colors';
import { MAX_TEXT_SCALE } from '../ui/Text';
import { articlePage } from './article-page';

const HEIGHT_UNTIL_MEASURED = 320;

// The page's policy stops its own scripts, and not one that the app injects.
const REPORT_HEIGHT = `new ResizeObserver(() =>
  window.ReactNativeWebView.postMessage(String(document.body.scrollHeight))
).observe(document.body); true;`;

/** As tall as its text, so that the screen scrolls as one. */
export function ArticleBody({ body }: { body: string }): ReactNode {
  const colors = useColors();
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const [height, setHeight] = useState(HEIGHT_UNTIL_MEASURED);
  return (
    <View style={{ height }}>
      <WebView
        source={{ html: articlePage(body, colors, textScale) }}
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        injectedJavaScript={REPORT_HEIGHT}
        onMessage={({ nativeEvent }) => setHeight(Number(nativeEvent.data))}
        scrollEnabled={false}
        textZoom={100}
        style={{ backgroundColor: colors.card }}
      />
    </View>
  );
}
