import { useGetFund } from '@hecang/api-client/fund';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetParams } from '../core/navigation/use-set-params';
import { FundPickerSheet } from '../fund/fund-picker-sheet';
import { Card, RowsCard } from '../ui/Card';
import { FundTitle } from '../ui/FundTitle';
import { ListRow } from '../ui/ListRow';
import { QueryPart } from '../ui/QueryPart';
import { TextButton } from '../ui/TextButton';
import type { DraftParams } from './plan-draft';
import { PlanForm } from './plan-form';

export function NewPlanScreen({ code = '', ...draft }: DraftParams & { code?: string }): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'form' });
  const setParams = useSetParams<{ code: string }>();
  const query = useGetFund(code);
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);
  return (
    <PlanForm fund={query.data} draft={draft}>
      {code === '' ? (
        <RowsCard>
          <ListRow
            icon={Search}
            label={t('chooseFund')}
            hint={t('chooseFundHint')}
            onPress={pick}
          />
        </RowsCard>
      ) : (
        <QueryPart query={query} rows={1}>
          {(fund) => (
            <Card className="flex-row items-center gap-2">
              <FundTitle fund={fund} />
              <TextButton label={t('changeFund')} onPress={pick} />
            </Card>
          )}
        </QueryPart>
      )}
      {picking && (
        <FundPickerSheet
          title={t('chooseFund')}
          onPick={(fund) => setParams({ code: fund.code })}
          onClose={() => setPicking(false)}
        />
      )}
    </PlanForm>
  );
}
