import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import { interestOf } from '@hecang/domain/deposit/deposit.rules';
import type { TermRate } from '@hecang/domain/deposit/term-rate.schema';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoFeeFact } from '../cash/no-fee-fact';
import { formatPercent, formatYuan } from '../format/figures';
import { Card, RowsCard } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Footnote } from '../ui/Footnote';
import { HeroCard } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { ROW, RowLabel } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';
import { formatDays, formatRates } from './deposit-format';

interface OfferDetailsProps extends PropsWithChildren {
  pitch: string;
  riskLevel: RiskLevel;
  terms: readonly TermRate[];
  onChoose: (termDays: number) => void;
}

function TermRow({ term, onPress }: { term: TermRate; onPress: () => void }): ReactNode {
  const { t } = useTranslation('deposit');
  const [length, rate] = [formatDays(term.fromDays, term.toDays), formatPercent(term.rate)];
  const interest = formatYuan(interestOf({ ...term, principal: '10000', termDays: term.fromDays }));
  return (
    <TouchableRow onPress={onPress} className={ROW}>
      <RowLabel
        label={length}
        hint={t('offer.perTenThousand', { days: term.fromDays, interest })}
      />
      <Text size="heading" tone="rise" strong>
        {rate}
      </Text>
      <Icon glyph={ChevronRight} tone="muted" size={18} />
    </TouchableRow>
  );
}

/** The page of the term product, or of a fixed-income product. Children go under its terms. */
export function OfferDetails(props: OfferDetailsProps): ReactNode {
  const { pitch, riskLevel, terms, onChoose, children } = props;
  const { t } = useTranslation(['deposit', 'core']);
  return (
    <>
      <HeroCard>
        <View className="gap-0.5">
          <Text size="caption" tone="on-hero-soft">
            {t('rate')} · {t(`core:productRisk.${riskLevel}`)}
          </Text>
          <Text size="display" tone="on-hero" strong>
            {formatRates(terms)}
          </Text>
          <Text size="label" tone="on-hero">
            {pitch}
          </Text>
        </View>
      </HeroCard>
      <RowsCard>
        {terms.map((term) => (
          <TermRow key={term.fromDays} term={term} onPress={() => onChoose(term.fromDays)} />
        ))}
      </RowsCard>
      {children}
      <Card title={t('offer.rules')}>
        <Fact label={t('offer.start')} value={t('offer.startRule')} />
        <Fact label={t('offer.maturity')} value={t('offer.maturityRule')} />
        <Fact label={t('offer.exit')} value={t('offer.exitRule')} />
        <NoFeeFact />
      </Card>
      <Footnote text={t('caution')} />
    </>
  );
}
