import { WATCHED_FIGURE, watchesNav, type Reading } from '@hecang/domain/alert/alert.rules';
import { ALERT_KINDS, type AlertKind } from '@hecang/domain/alert/alert.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNav, formatReturn } from '../format/figures';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Heading } from '../ui/Heading';
import { TextField } from '../ui/TextField';
import type { AlertForm } from './use-alert-form';

interface ThresholdCardProps {
  figure: keyof Reading;
  reading: Reading;
  form: AlertForm;
}

/** The fields of the alerts that watch one figure. */
export function ThresholdCard({ figure, reading, form }: ThresholdCardProps): ReactNode {
  const { t } = useTranslation('alert');
  const format = figure === 'nav' ? formatNav : formatReturn;
  const labelOf = (kind: AlertKind): string =>
    watchesNav(kind) ? t(`kinds.${kind}`) : t('form.inPercent', { label: t(`kinds.${kind}`) });
  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between">
        <Heading>{t(`form.${figure}`)}</Heading>
        <Caption>{t('form.now', { figure: format(reading[figure]) })}</Caption>
      </View>
      <View className="flex-row gap-3">
        {ALERT_KINDS.filter((kind) => WATCHED_FIGURE[kind] === figure).map((kind) => (
          <View key={kind} className="flex-1">
            <TextField
              control={form.control}
              name={kind}
              label={labelOf(kind)}
              placeholder={t('form.off')}
              inputMode="decimal"
              maxLength={12}
              onSubmitEditing={form.submit}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
