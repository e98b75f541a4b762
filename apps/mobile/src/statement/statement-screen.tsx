import { useGetStatementAddress } from '@hecang/api-client/statement-address';
import { STATEMENT_FORMATS, type StatementFormat } from '@hecang/domain/statement/statement.schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../core/time/business-time';
import { RowsCard } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { RadioList } from '../ui/RadioList';
import { Screen } from '../ui/Screen';
import { toast } from '../ui/Toast';
import { AddressSheet } from './address-sheet';
import { PeriodCard, usualPeriods } from './period-card';
import { StatementActions } from './statement-actions';
import { SummaryCard } from './summary-card';

function AddressRow({ email }: { email: string | null }): ReactNode {
  const { t } = useTranslation('statement', { keyPrefix: 'address' });
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow label={t('title')} value={email ?? t('none')} onPress={() => setEditing(true)} />
      {editing && (
        <AddressSheet
          removable={email !== null}
          onVerified={() => toast(t('saved'))}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

export function StatementScreen(): ReactNode {
  const { t } = useTranslation('statement');
  const [span, setSpan] = useState(usualPeriods(useToday()).thisYear);
  const [format, setFormat] = useState<StatementFormat>('xlsx');
  const address = useGetStatementAddress().data;
  const formats = STATEMENT_FORMATS.map((value) => ({
    value,
    label: t(`format.${value}`),
    hint: t(`formatHint.${value}`),
  }));
  return (
    <Screen
      title={t('title')}
      footer={<StatementActions request={{ ...span, format }} address={address} />}
    >
      <PeriodCard span={span} onChange={setSpan} />
      <SummaryCard span={span} />
      <RowsCard>
        <RadioList label={t('formats')} options={formats} value={format} onChange={setFormat} />
        {address?.canMail && <AddressRow email={address.email} />}
      </RowsCard>
      <Footnote text={t('contents')} />
    </Screen>
  );
}
