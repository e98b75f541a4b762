import { useGetFund } from '@hecang/api-client/fund';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { PastReturnsNote } from '../ui/Footnote';
import { FundTitle } from '../ui/FundTitle';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { DayColumns, DayRow } from './day-row';
import { useFundDays } from './use-fund-days';

export function FundHistoryScreen({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('fund', { keyPrefix: 'history' });
  const fund = useGetFund(code).data;
  const isMoney = fund?.type === 'money';
  return (
    <Screen title={t(isMoney ? 'moneyTitle' : 'title')} scroll={false}>
      <PagedList
        pages={useFundDays(code)}
        keyOf={(day) => day.date}
        header={
          fund && (
            <Card>
              <FundTitle fund={fund} />
            </Card>
          )
        }
        columns={
          <View className="pt-2">
            <DayColumns isMoney={isMoney} />
          </View>
        }
        renderRow={(day) => (
          <View className="py-1">
            <DayRow day={day} />
          </View>
        )}
        empty={{ icon: CalendarClock, title: t('empty'), hint: t('emptyHint') }}
        footer={<PastReturnsNote />}
      />
    </Screen>
  );
}
