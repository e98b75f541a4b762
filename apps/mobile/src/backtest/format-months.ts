import { t } from 'i18next';

/** `6个月`, or `3年` */
export const formatMonths = (months: number): string =>
  months % 12 === 0
    ? t('backtest:years', { count: months / 12 })
    : t('backtest:months', { count: months });
