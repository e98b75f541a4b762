import { Button, Result, Skeleton } from 'antd';
import type { ReactNode } from 'react';
import { failureText } from './format';

interface Query<Data> {
  data?: Data;
  error: unknown;
  refetch: () => unknown;
}

export function LoadFailure({ query }: { query: Query<unknown> }): ReactNode {
  return (
    <Result
      status="warning"
      subTitle={failureText(query.error)}
      extra={<Button onClick={() => query.refetch()}>重试</Button>}
    />
  );
}

interface Props<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** A skeleton, then the data, or the server's reason with a retry. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <LoadFailure query={query} /> : <Skeleton active />;
}
