import { Typography } from 'antd';
import type { ReactNode } from 'react';

export function Caption({ children }: { children: ReactNode }): ReactNode {
  return (
    <Typography.Text type="secondary" style={{ display: 'block', fontSize: 12 }}>
      {children}
    </Typography.Text>
  );
}

/** A table cell's value, with a quieter line under it. */
export function Noted({ note, children }: { note: ReactNode; children: ReactNode }): ReactNode {
  return (
    <>
      <div>{children}</div>
      {note && <Caption>{note}</Caption>}
    </>
  );
}
