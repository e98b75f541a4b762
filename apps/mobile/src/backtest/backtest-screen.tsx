import { useGetBacktest } from '@hecang/api-client/backtest';
import { useGetFund } from '@hecang/api-client/fund';
import { amountSchema } from '@hecang/domain/number/decimal.schema';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../core/api/connectivity';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { draftParams, scheduleIn, USUAL_AMOUNTS, type DraftParams } from '../plan/plan-draft';
import { ScheduleFields } from '../plan/schedule-fields';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { AmountField } from '../ui/AmountField';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { Card, Divided } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { Footnote, PastReturnsNote } from '../ui/Footnote';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { SwitchRow } from '../ui/SwitchRow';
import { useQuantityField } from '../ui/use-quantity-field';
import { useSettledText } from '../ui/use-settled-text';
import { ComparisonCard } from './comparison-card';
import { formatMonths } from './format-months';
import { ResultView } from './result-view';

const SPANS = [6, 12, 36, 60];
const USUAL_SPAN = 36;
const USUAL_AMOUNT = '500';

export function BacktestScreen({ code, ...draft }: DraftParams & { code: string }): ReactNode {
  const { t } = useTranslation(['backtest', 'plan']);
  const { push } = useAppNavigation();
  const fund = useGetFund(code).data;
  const block = useTradingBlock() ?? fund?.reasonNotBuyable ?? null;
  const field = useQuantityField(amountSchema, () => null, draft.amount ?? USUAL_AMOUNT);
  const [schedule, setSchedule] = useState(scheduleIn(draft));
  const [months, setMonths] = useState(USUAL_SPAN);
  const [reinvests, setReinvests] = useState(false);

  const amount = useSettledText(field.value ?? '') ?? '';
  const placeholderData = useOnline() ? keepPreviousData : undefined;
  const query = useGetBacktest(
    code,
    { ...schedule, amount, months, dividendMode: reinvests ? 'reinvest' : 'cash' },
    { query: { enabled: amount !== '', placeholderData, gcTime: 0 } },
  );
  const spans = SPANS.map((value) => ({ value, label: t('past', { span: formatMonths(value) }) }));
  const start = (): void => push('NewPlan', { code, ...draftParams(field.value, schedule) });

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {block !== null && <Footnote text={block} />}
          <Button label={t('start')} disabled={block !== null} onPress={start} />
        </>
      }
    >
      <Card title={fund?.name} className="pb-2">
        <QueryView query={query} skeleton={<Skeleton rows={5} bare />}>
          {({ result }) =>
            result ? (
              <ResultView result={result} />
            ) : (
              <Caption className="py-20 text-center">{t('result.none')}</Caption>
            )
          }
        </QueryView>
        <View className="mt-1">
          <ChipGroup
            on="chart"
            label={t('span')}
            options={spans}
            value={months}
            onChange={setMonths}
          />
        </View>
      </Card>
      <Card className="pb-1">
        <AmountField {...field.binding} label={t('plan:form.amount')} presets={USUAL_AMOUNTS} />
        <Divided>
          <ScheduleFields value={schedule} onChange={setSchedule} />
          {fund?.type !== 'money' && (
            <SwitchRow label={t('reinvest')} value={reinvests} onChange={setReinvests} />
          )}
        </Divided>
      </Card>
      {query.data?.result && <ComparisonCard result={query.data.result} />}
      <PastReturnsNote />
    </Screen>
  );
}
