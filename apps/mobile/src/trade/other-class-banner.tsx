import { useGetFund } from '@hecang/api-client/fund';
import { isBuyable } from '@hecang/domain/fund/fund-terms.rules';
import { shareClassOf, whenCheaper, type HeldSpan } from '@hecang/domain/fund/share-class.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Banner } from '../ui/Banner';

/** Says for how long a holding the fund's other class costs less. A switch keeps the amount. */
export function OtherClassBanner({ code, amount }: { code: string; amount?: Decimal }): ReactNode {
  const { t } = useTranslation('trade', { keyPrefix: 'otherClass' });
  const navigation = useAppNavigation();
  const own = useGetFund(code).data;
  const otherCode = own?.otherClassCode ?? '';
  const other = useGetFund(otherCode).data;
  if (!own || !other || !isBuyable(other)) return null;

  const letter = shareClassOf(other.name)?.letter;
  function spanText({ from, to }: HeldSpan): string {
    if (to === null) return t(from > 1 ? 'from' : 'always', { from });
    return t(from > 1 ? 'between' : 'upTo', { from, to });
  }
  function verdict(spans: HeldSpan[] | null): string {
    if (!spans) return t('unknown', { letter });
    if (spans.length === 0) return t('never', { letter });
    return t('cheaper', { letter, spans: spans.map(spanText).join(t('or')) });
  }
  const action = {
    label: t('switch', { letter }),
    onPress: () => navigation.replace('Buy', { code: other.code, ...(amount && { amount }) }),
  };
  return (
    <Banner tone="primary" icon={Scale} text={verdict(whenCheaper(other, own))} action={action} />
  );
}
