import { useGetPrivateManager } from '@hecang/api-client/private-manager';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ManagerProfile } from './manager-profile';
import { ProductList } from './product-list';
import { QualifiedOnly } from './qualified-only';

function Manager({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('privateFund');
  const query = useGetPrivateManager(id);
  return (
    <Screen title={t('shelf.manager')} scroll={false}>
      <QueryView query={query}>
        {(manager) => (
          <ProductList
            companyId={id}
            header={
              <Card>
                <ManagerProfile manager={manager} />
              </Card>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

export const PrivateManagerScreen = ({ id }: { id: string }): ReactNode => (
  <QualifiedOnly>
    <Manager id={id} />
  </QualifiedOnly>
);
