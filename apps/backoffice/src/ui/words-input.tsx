import { Select, type SelectProps } from 'antd';
import type { ReactNode } from 'react';

const SEPARATORS = [' ', ',', '，', '、'];

export function WordsInput(field: SelectProps<string[]>): ReactNode {
  return <Select mode="tags" open={false} suffix={null} tokenSeparators={SEPARATORS} {...field} />;
}
