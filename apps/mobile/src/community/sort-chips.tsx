import type { ReplySort, ThreadSort } from '@hecang/domain/community/post.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../ui/Chip';

interface SortChipsProps<Sort> {
  sorts: readonly Sort[];
  value: Sort;
  onChange: (sort: Sort) => void;
}

export function SortChips<Sort extends ThreadSort | ReplySort>({
  sorts,
  ...choice
}: SortChipsProps<Sort>): ReactNode {
  const { t } = useTranslation('community');
  const nameOf = (sort: ThreadSort | ReplySort): string => t(`sort.${sort}`);
  const options = sorts.map((value) => ({ value, label: nameOf(value) }));
  return <ChipGroup label={t('order')} options={options} {...choice} />;
}
