import { useGetArticle } from '@hecang/api-client/news';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FundRow } from '../fund/fund-row';
import { Caption } from '../ui/Caption';
import { Card, Divided, Divider } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { Heading } from '../ui/Heading';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ArticleBody } from './article-body';
import { Byline } from './news-row';

export function ArticleScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('news', { keyPrefix: 'article' });
  const query = useGetArticle(id);
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {(article) => (
          <>
            <Card className="gap-3">
              <Heading size="title" selectable>
                {article.title}
              </Heading>
              <Byline item={article} tagged />
              <Divider />
              <ArticleBody body={article.body} />
            </Card>
            {article.funds.length > 0 && (
              <Card title={t('funds')} className="pb-1">
                <Divided>
                  {article.funds.map((fund) => (
                    <FundRow
                      key={fund.code}
                      fund={fund}
                      middle={<Caption className="shrink-0">{t('year')}</Caption>}
                    />
                  ))}
                </Divided>
              </Card>
            )}
            <Footnote text={t('disclaimer')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
