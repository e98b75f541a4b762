import { getListCashStatementQueryKey, listCashStatement } from '@hecang/api-client/cash';
import type { StatementQuery } from '@hecang/domain/cash/cash-statement.schema';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../core/api/use-pages';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { ChipGroup } from '../ui/Chip';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { StatementRow } from './statement-row';

const FLOWS = [undefined, 'in', 'out', 'income'] as const;

export function CashStatementScreen(): ReactNode {
  const { t } = useTranslation('cash');
  const navigation = useAppNavigation();
  const [flow, setFlow] = useState<StatementQuery['flow']>();
  const pages = usePages(getListCashStatementQueryKey({ flow }), (cursor, signal) =>
    listCashStatement({ flow, cursor }, { signal }),
  );
  const options = FLOWS.map((value) => ({ value, label: t(`statement.flow.${value ?? 'all'}`) }));
  const moves = (
    <TextButton label={t('moves.short')} onPress={() => navigation.navigate('CashMoves')} />
  );
  return (
    <Screen title={t('statement.title')} headerAction={moves} scroll={false}>
      <ChipGroup label={t('statement.filter')} options={options} value={flow} onChange={setFlow} />
      <PagedList
        key={flow}
        pages={pages}
        keyOf={(line) => line.id}
        renderRow={(line) => <StatementRow line={line} />}
        empty={{
          icon: ReceiptText,
          title: t('statement.empty'),
          hint: t('statement.emptyHint'),
          action: { label: t('topUp.title'), onPress: () => navigation.navigate('TopUp') },
        }}
      />
    </Screen>
  );
}
