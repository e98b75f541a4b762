import { Card, Typography } from 'antd';
import type { ReactNode } from 'react';

interface Props {
  title: string;
  note: string;
  children: ReactNode;
}

export function WorkCard({ title, note, children }: Props): ReactNode {
  return (
    <Card title={title}>
      <Typography.Paragraph type="secondary">{note}</Typography.Paragraph>
      {children}
    </Card>
  );
}
