import { cardLabel } from '@hecang/domain/payment/bank-card.schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayText } from '../core/time/use-day-text';
import { useOrderDates } from '../core/time/use-order-dates';
import { FundPickerSheet } from '../fund/fund-picker-sheet';
import { Card, RowsCard } from '../ui/Card';
import { FundTitle } from '../ui/FundTitle';
import { ListRow } from '../ui/ListRow';
import { RadioList, type RadioOption } from '../ui/RadioList';
import type { RedeemFacts, RedeemForm } from './use-redeem-form';

type DestinationProps = RedeemFacts & Pick<RedeemForm, 'destination'>;

function useOptions({
  holding,
  cards,
  calendar,
  destination,
}: DestinationProps): RadioOption<string>[] {
  const { t } = useTranslation('trade');
  const [datesOf, dayText] = [useOrderDates(calendar), useDayText()];
  const fund = holding.terms;
  const arrival = (toBank: boolean): string =>
    t('redeem.arrives', { day: dayText(datesOf({ fund, toBank })?.settleDate) });
  const converted = dayText(datesOf({ fund, target: destination.target })?.confirmDate);
  const payouts = [
    { value: 'cash', label: t('cash'), tag: t('redeem.fast'), hint: arrival(false) },
    ...cards.map((card) => ({ value: card.id, label: cardLabel(card), hint: arrival(true) })),
  ];
  const hint = t('redeem.confirms', { day: converted });
  const { target } = destination;
  const label = target ? t('convert.into', { name: target.name }) : t('convert.option');
  const conversion = { value: 'fund', label, hint };
  return fund.type === 'private' ? payouts : [...payouts, conversion];
}

export function DestinationCards(props: DestinationProps): ReactNode {
  const { t } = useTranslation('trade');
  const { value, choose, target, chooseTarget } = props.destination;
  const options = useOptions(props);
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);
  return (
    <>
      <RowsCard>
        <RadioList
          label={t('redeem.destination')}
          options={options}
          value={value}
          onChange={(next) => {
            choose(next);
            if (next === 'fund') pick();
          }}
        />
        {value === 'fund' && !target && <ListRow label={t('convert.choose')} onPress={pick} />}
      </RowsCard>
      {target && (
        <Card title={t('convert.target')} more={{ label: t('convert.change'), onPress: pick }}>
          <FundTitle fund={target} />
        </Card>
      )}
      {picking && (
        <FundPickerSheet
          title={t('convert.choose')}
          except={props.holding.fundCode}
          onPick={chooseTarget}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
