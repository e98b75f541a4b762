import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColors } from '../theme/use-colors';
import { articlePage } from './article-page';

/** The sandbox allows no script. It keeps our origin only so that the text can be measured. */
export function ArticleBody({ body }: { body: string }): ReactNode {
  const { t } = useTranslation('news');
  const colors = useColors();
  const frame = useRef<HTMLIFrameElement>(null);
  const [height, setHeight] = useState<number>();

  function fitText(): void {
    const measured = frame.current?.contentDocument?.body?.scrollHeight;
    // Hidden under another screen it measures 0, and shrinking would lose the reader's place.
    if (measured) setHeight(measured);
  }

  return (
    <View onLayout={fitText}>
      <iframe
        ref={frame}
        title={t('article.body')}
        sandbox="allow-same-origin"
        srcDoc={articlePage(body, colors)}
        onLoad={fitText}
        style={{ border: 0, width: '100%', height }}
      />
    </View>
  );
}
