import { hasNavToWatch } from '@hecang/domain/alert/alert.rules';
import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FundAlertsRow } from '../alert/fund-alerts-row';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { RowsCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { DividendModeSheet } from './dividend-mode-sheet';
import { isHeld } from './is-held';

export function HoldingLinksCard({ holding }: { holding: HoldingDetail }): ReactNode {
  const { t } = useTranslation(['assets', 'profit']);
  const { navigate } = useAppNavigation();
  const [choosing, setChoosing] = useState(false);
  const { fundCode } = holding;
  return (
    <>
      <RowsCard>
        {isHeld(holding) && holding.fundType !== 'money' && (
          <ListRow
            label={t('dividendMode.title')}
            value={t(`dividendMode.${holding.dividendMode}`)}
            onPress={() => setChoosing(true)}
          />
        )}
        {hasNavToWatch(holding.terms) && <FundAlertsRow code={fundCode} />}
        <ListRow label={t('profit:title')} onPress={() => navigate('Profits', { fundCode })} />
        <ListRow
          label={t('holding.rules')}
          onPress={() => navigate('FundRules', { code: fundCode })}
        />
      </RowsCard>
      {choosing && <DividendModeSheet holding={holding} onClose={() => setChoosing(false)} />}
    </>
  );
}
