import { useGetBacktest } from '@hecang/api-client/backtest';
import { useGetFund } from '@hecang/api-client/fund';
import { amountSchema } from '@hecang/domain/number/decimal.schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLastWhileLoading } from '../core/api/use-last-while-loading';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { draftParams, scheduleIn, USUAL_AMOUNTS, type DraftParams } from '../plan/plan-draft';
import { ScheduleFields } from '../plan/schedule-fields';
import { TradeButtons } from '../trade-proof/trade-buttons';
import { AmountField } from '../ui/AmountField';
import { Caption } from '../ui/Caption';
import { Card, Divided } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { PastReturnsNote } from '../ui/Footnote';
import { QueryPart } from '../ui/QueryPart';
import { Screen } from '../ui/Screen';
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
  const field = useQuantityField(amountSchema, () => null, draft.amount ?? USUAL_AMOUNT);
  const [schedule, setSchedule] = useState(scheduleIn(draft));
  const [months, setMonths] = useState(USUAL_SPAN);
  const [reinvests, setReinvests] = useState(false);

  const amount = useSettledText(field.value ?? '') ?? '';
  const placeholderData = useLastWhileLoading();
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
        <TradeButtons label={t('start')} blockedBy={fund?.reasonNotBuyable} onPress={start} />
      }
    >
      <Card title={fund?.name} className="pb-2">
        <QueryPart query={query} rows={5} bare>
          {({ result }) =>
            result ? (
              <ResultView result={result} />
            ) : (
              <Caption className="py-20 text-center">{t('result.none')}</Caption>
            )
          }
        </QueryPart>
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
