import type { SaleReminder } from '@hecang/domain/alert/alert.schema';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import { sellableFrom, unitsIn } from '@hecang/domain/holding/lot.rules';
import Big from 'big.js';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemindMeBox } from '../alert/remind-me-box';
import { useDayText } from '../core/time/use-day-text';
import { formatAmount, formatRate, formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Banner } from '../ui/Banner';
import type { RedeemForm } from './use-redeem-form';

interface CheaperDayBannerProps {
  holding: HoldingDetail;
  form: RedeemForm;
}

function reminderOf(
  { holding, form }: CheaperDayBannerProps,
  tradeDate: BusinessDate,
): SaleReminder {
  const { value, target } = form.destination;
  return {
    fundCode: holding.fundCode,
    fundName: holding.fundName,
    tradeDate,
    units: form.units.value ?? holding.sellableUnits,
    destination: value === 'cash' || value === 'fund' ? value : 'bank',
    targetFundCode: target?.code,
  };
}

export function CheaperDayBanner(props: CheaperDayBannerProps): ReactNode {
  const { t } = useTranslation('trade', { keyPrefix: 'redeem' });
  const dayText = useDayText();
  const { preview, units, destination } = props.form;
  if (!preview.cheaper) return null;
  const { tradeDate, sale, saving } = preview.cheaper;
  const [rate, otherRate] = new Set(sale.soldLots.map((lot) => formatRate(lot.rate)));
  const words = {
    day: dayText(tradeDate),
    verb: t(destination.value === 'fund' ? 'convertVerb' : 'sellVerb'),
    rate,
    scope: units.value ? '' : t('forAllUnits'),
    saving: formatYuan(saving),
  };
  return (
    <Banner icon={Lightbulb} text={t(otherRate ? 'cheaperLots' : 'cheaperRate', words)}>
      <View className="-mb-2.5">
        <RemindMeBox wanted={reminderOf(props, tradeDate)} />
      </View>
    </Banner>
  );
}

interface UnsellableBannerProps {
  holding: HoldingDetail;
  tradeDate: BusinessDate;
}

/** Accounts for the units that are held and cannot be sold now. */
export function UnsellableBanner({ holding, tradeDate }: UnsellableBannerProps): ReactNode {
  const { t } = useTranslation('trade', { keyPrefix: 'redeem' });
  const [dayText, mask] = [useDayText(), useMask()];
  const locked = holding.lots
    .map((lot) => ({ ...lot, from: sellableFrom(lot, holding.terms.holdingDays) }))
    .filter((lot) => lot.from > tradeDate);
  const sentence = (reason: 'frozen' | 'locked', units: Big): string =>
    units.gt(0)
      ? t(reason, { units: mask(formatAmount(units.toFixed())), day: dayText(locked[0]?.from) })
      : '';
  const text = sentence('frozen', Big(holding.frozenUnits)) + sentence('locked', unitsIn(locked));
  return text ? <Banner tone="primary" icon={Info} text={text} /> : null;
}
