import { Button, Card, Result, Skeleton } from 'antd';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { failureText } from './format';

interface Query {
  data: unknown;
  error: unknown;
  refetch: () => unknown;
}

export function LoadFailure({ query }: { query: Query }): ReactNode {
  return (
    <Result
      icon={<TriangleAlert size={36} strokeWidth={1.5} color="var(--ant-color-warning)" />}
      styles={{ root: { padding: '32px 0' }, icon: { marginBottom: 8 } }}
      subTitle={failureText(query.error)}
      extra={<Button onClick={() => query.refetch()}>重试</Button>}
    />
  );
}

interface Props<Read extends Query> {
  query: Read;
  /** For data that brings its own cards, so that the page is not bare without it. */
  framed?: boolean;
  children: (data: NonNullable<Read['data']>) => ReactNode;
}

/** A skeleton, then the data, or the server's reason with a retry. */
export function Loaded<Read extends Query>({ query, framed, children }: Props<Read>): ReactNode {
  if (query.data) return children(query.data);
  const notice = query.error ? <LoadFailure query={query} /> : <Skeleton active />;
  return framed ? <Card>{notice}</Card> : notice;
}
