import { Suspense, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { lazyPart } from '../core/api/lazy-part';
import type { DateCalendarProps } from './DateCalendar';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Skeleton } from './Skeleton';

const DateCalendar = lazyPart(() => import('./DateCalendar'));

/** A row that shows a date, and opens a calendar to choose another. */
export function DateRow({
  label,
  onChange,
  ...dates
}: DateCalendarProps & { label: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const choose: typeof onChange = (date) => {
    setOpen(false);
    onChange(date);
  };
  return (
    <>
      <ListRow label={label} value={dates.value} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View className="-mx-3 h-[440px]">
            <Suspense fallback={<Skeleton rows={6} />}>
              <DateCalendar {...dates} onChange={choose} />
            </Suspense>
          </View>
        </Sheet>
      )}
    </>
  );
}
