import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../core/api/connectivity';
import { reasonOf } from '../core/api/reason-of';
import { Icon } from './Icon';
import { ROW, RowLabel } from './ListRow';
import { useShownAsOf } from './OfflineBanner';
import { retry, type QueryViewProps } from './QueryView';
import { Skeleton, type SkeletonProps } from './Skeleton';
import { TextButton } from './TextButton';

/** A `QueryView` for one part of a screen, whose failure takes a row and not the page. */
export function QueryPart<Data>(props: QueryViewProps<Data> & SkeletonProps): ReactNode {
  const { query, rows, bare, skeleton = <Skeleton rows={rows} bare={bare} />, children } = props;
  const { t } = useTranslation();
  const online = useOnline();
  useShownAsOf(query.dataUpdatedAt);
  if (query.data !== undefined) return children(query.data);
  if (online && !query.error) return skeleton;
  return (
    <View className={`${ROW} ${bare ? '' : 'rounded-2xl bg-card px-4'}`}>
      <Icon glyph={online ? CloudAlert : WifiOff} tone="muted" />
      {online ? (
        <>
          <RowLabel label={t('failure.title')} hint={reasonOf(query.error)} />
          <TextButton label={t('retry')} onPress={() => retry(query)} className="-mr-2" />
        </>
      ) : (
        <RowLabel label={t('offline.title')} hint={t('offline.notCached')} />
      )}
    </View>
  );
}
