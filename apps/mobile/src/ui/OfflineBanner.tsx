import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../core/api/connectivity';
import { businessTimeAt, useToday } from '../core/time/business-time';
import { formatMoment } from '../format/moments';
import { Banner } from './Banner';

type ReadTimes = readonly number[];

/** Collects when each query on a screen was last read. */
export const ReadTimesContext = createContext<
  ((update: (times: ReadTimes) => ReadTimes) => void) | null
>(null);

/** Offline, the screen's banner gives the time of the oldest data that it shows. */
export function useShownAsOf(dataUpdatedAt: number): void {
  const report = use(ReadTimesContext);
  const online = useOnline();
  useEffect(() => {
    if (online || dataUpdatedAt === 0) return undefined;
    report?.((times) => [...times, dataUpdatedAt]);
    return () => report?.((times) => times.filter((time) => time !== dataUpdatedAt));
  }, [report, online, dataUpdatedAt]);
}

export function OfflineBanner({
  readTimes,
  note = '',
}: {
  readTimes: ReadTimes;
  note?: string;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const text =
    readTimes.length === 0
      ? t('offline.banner', { note })
      : t('offline.bannerAsOf', {
          note,
          time: formatMoment(businessTimeAt(Math.min(...readTimes)), today),
        });
  return <Banner icon={WifiOff} text={text} />;
}
