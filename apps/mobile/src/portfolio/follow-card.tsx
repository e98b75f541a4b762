import { followPortfolio, unfollowPortfolio } from '@hecang/api-client/own-portfolio';
import type { PortfolioTerms } from '@hecang/domain/portfolio/portfolio.schema';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refresh } from '../core/api/query-client';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { hasAccount, useUser } from '../core/session/use-user';
import { TradePasswordSheet } from '../trade-proof/trade-password-sheet';
import { useTrade } from '../trade-proof/use-trade';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { FailureBanner } from '../ui/Banner';
import { RowsCard } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { toast } from '../ui/Toast';
import { useOwnPortfolio } from './use-own-portfolios';

type Mode = 'off' | 'notices' | 'automatic';

export function FollowCard({ portfolio: { id, name } }: { portfolio: PortfolioTerms }): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'follow' });
  const { navigate } = useAppNavigation();
  const [user, own, trade] = [useUser(), useOwnPortfolio(id), useTrade()];
  const change = useMutation({
    mutationFn: (mode: Mode): Promise<unknown> =>
      mode === 'off' ? unfollowPortfolio(id) : followPortfolio(id, { autoFollow: false }),
    onSettled: () => refresh('/portfolios/mine'),
  });
  const disabled = useTradingBlock() !== null || change.isPending;

  function choose(mode: Mode): void {
    if (!hasAccount(user)) return navigate(user ? 'AccountOpening' : 'SignIn');
    if (mode !== 'automatic') return change.mutate(mode);
    trade.start({
      summary: t('turnOn', { name }),
      passwordOnly: true,
      send: (proof) => followPortfolio(id, { ...proof, autoFollow: true }),
      onDone: () => toast(t('turnedOn')),
    });
  }

  return (
    <>
      <RowsCard>
        <SwitchRow
          label={t('label')}
          hint={t('hint')}
          value={own?.following ?? false}
          disabled={disabled}
          onChange={(on) => choose(on ? 'notices' : 'off')}
        />
        <SwitchRow
          label={t('auto')}
          hint={t('autoHint')}
          value={own?.autoFollow ?? false}
          disabled={disabled}
          onChange={(on) => choose(on ? 'automatic' : 'notices')}
        />
      </RowsCard>
      {!trade.request && <FailureBanner error={change.error ?? trade.error} />}
      <TradePasswordSheet trade={trade} />
    </>
  );
}
