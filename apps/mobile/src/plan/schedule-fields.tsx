import { weekdayName } from '@hecang/domain/calendar/date-text';
import { FREQUENCIES, LAST_DAYS, type Schedule } from '@hecang/domain/plan/schedule.rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { formatSchedule } from './plan-draft';

interface ScheduleProps {
  value: Schedule;
  onChange: (schedule: Schedule) => void;
}

function DayGrid({ value, onChange }: ScheduleProps): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'schedule' });
  const weekly = value.frequency === 'weekly';
  const length = weekly ? LAST_DAYS.weekly : LAST_DAYS.monthly;
  const days = Array.from({ length }, (_day, index) => index + 1);
  return (
    <View
      role="radiogroup"
      aria-label={t('day')}
      className={`flex-row flex-wrap ${weekly ? '-mx-0.5' : '-mx-3'}`}
    >
      {days.map((day) => (
        <View key={day} className={weekly ? 'w-1/5 px-0.5' : 'w-[14.28%] items-center'}>
          <Chip
            role="radio"
            on="chart"
            label={weekly ? weekdayName(day) : String(day)}
            selected={day === value.day}
            onPress={() => onChange({ ...value, day })}
          />
        </View>
      ))}
    </View>
  );
}

function DayOfMonthRow({ value, onChange }: ScheduleProps): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'schedule' });
  const [open, setOpen] = useState(false);

  function choose(schedule: Schedule): void {
    setOpen(false);
    onChange(schedule);
  }

  return (
    <>
      <ListRow label={t('day')} value={formatSchedule(value)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('dayOfMonth')} onClose={() => setOpen(false)}>
          <DayGrid value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

export function ScheduleFields({ value, onChange }: ScheduleProps): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'schedule' });
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="py-2.5">{t('frequency')}</Text>
        <ChipGroup
          on="card"
          label={t('frequency')}
          options={FREQUENCIES.map((each) => ({ value: each, label: t(`frequencies.${each}`) }))}
          value={value.frequency}
          onChange={(frequency) => frequency !== value.frequency && onChange({ frequency, day: 1 })}
        />
      </View>
      {value.frequency !== 'daily' && <Divider />}
      {value.frequency === 'weekly' && <DayGrid value={value} onChange={onChange} />}
      {value.frequency === 'monthly' && <DayOfMonthRow value={value} onChange={onChange} />}
    </View>
  );
}
