import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors } from '../theme/use-colors';
import { articlePage } from './article-page';

/** The sandbox allows no script. It keeps our origin only so that the text can be measured. */
export function ArticleBody({ body }: { body: string }): ReactNode {
  const { t } = useTranslation('news');
  const colors = useColors();
  const [text, setText] = useState<HTMLElement>();
  const [height, setHeight] = useState<number>();

  useEffect(() => {
    if (!text) return undefined;
    // Hidden under another screen it measures 0, and shrinking would lose the reader's place.
    const observer = new ResizeObserver(() => setHeight((last) => text.scrollHeight || last));
    observer.observe(text);
    return () => observer.disconnect();
  }, [text]);

  return (
    <iframe
      title={t('article.body')}
      sandbox="allow-same-origin"
      srcDoc={articlePage(body, colors)}
      onLoad={(event) => setText(event.currentTarget.contentDocument?.body)}
      style={{ border: 0, width: '100%', height }}
    />
  );
}
