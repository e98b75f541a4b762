import { alertFigureText } from '@hecang/domain/alert/alert.rules';
import type { AlertedFund } from '@hecang/domain/alert/alert.schema';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useToday } from '../core/time/business-time';
import { formatNav } from '../format/figures';
import { formatPastDay } from '../format/moments';
import { Caption } from '../ui/Caption';
import { Fact } from '../ui/Fact';
import { FundName } from '../ui/FundTitle';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { TouchableRow } from '../ui/Touchable';

export function AlertedFundRow({ code, name, nav, alerts }: AlertedFund): ReactNode {
  const { t } = useTranslation('alert');
  const { navigate } = useAppNavigation();
  const today = useToday();
  const lines = alerts.map(({ kind, threshold, firedOn }) => ({
    label: t(`kinds.${kind}`),
    value: alertFigureText(kind, threshold),
    firedOn,
  }));
  return (
    <TouchableRow onPress={() => navigate('FundAlerts', { code })} className="pb-2 pt-3.5">
      <View className="flex-row items-center justify-between gap-3">
        <FundName name={name} />
        <Icon glyph={ChevronRight} tone="muted" size={18} />
      </View>
      <Caption>{t('latestNav', { nav: formatNav(nav) })}</Caption>
      {lines.map(({ firedOn, ...line }) => (
        <Fact key={line.label} {...line} strong>
          {firedOn !== null && (
            <Tag tone="gold" label={t('firedOn', { day: formatPastDay(firedOn, today) })} />
          )}
        </Fact>
      ))}
    </TouchableRow>
  );
}
