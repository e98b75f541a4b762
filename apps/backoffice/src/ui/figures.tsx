import { Statistic } from 'antd';
import type { ReactNode } from 'react';

export function Figures({ values }: { values: Record<string, string | number> }): ReactNode {
  return (
    <div className="tiles">
      {Object.entries(values).map(([title, value]) => (
        <Statistic key={title} title={title} value={value} />
      ))}
    </div>
  );
}
