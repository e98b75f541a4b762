import {
  getListPrivateManagersQueryKey,
  listPrivateManagers,
} from '@hecang/api-client/private-manager';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../core/api/use-pages';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { PagedList } from '../ui/PagedList';
import { TouchableRow } from '../ui/Touchable';
import { ManagerProfile } from './manager-profile';

export function ManagerList({ header }: { header: ReactElement }): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'shelf' });
  const { navigate } = useAppNavigation();
  const pages = usePages(getListPrivateManagersQueryKey(), (cursor, signal) =>
    listPrivateManagers({ cursor }, { signal }),
  );
  return (
    <PagedList
      pages={pages}
      header={header}
      keyOf={(manager) => manager.id}
      renderRow={(manager) => (
        <TouchableRow
          onPress={() => navigate('PrivateManager', { id: manager.id })}
          className="py-4"
        >
          <ManagerProfile manager={manager} brief />
        </TouchableRow>
      )}
      empty={{ icon: Gem, title: t('noManagers'), hint: t('emptyHint') }}
    />
  );
}
