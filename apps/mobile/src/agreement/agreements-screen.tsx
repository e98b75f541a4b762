import { useListAcceptedAgreements, useListAgreements } from '@hecang/api-client/agreement';
import type { Agreement } from '@hecang/domain/account/agreement.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { hasAccount, useUser } from '../core/session/use-user';
import { formatTimestamp } from '../format/moments';
import { FailureBanner } from '../ui/Banner';
import { RowsCard } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';

const keyOf = ({ slug, version }: Agreement): string => `${slug} ${version}`;

function AgreementRow({
  slug,
  version,
  title,
  acceptedAt,
}: Agreement & { acceptedAt?: string }): ReactNode {
  const { t } = useTranslation('agreement');
  const navigation = useAppNavigation();
  const hint = acceptedAt
    ? t('accepted', { version, time: formatTimestamp(acceptedAt) })
    : t('version', { version });
  return (
    <ListRow
      label={title}
      hint={hint}
      onPress={() => navigation.navigate('Agreement', { slug, version })}
    />
  );
}

/** What the investor accepted, then any other version that is in force. */
export function AgreementsScreen(): ReactNode {
  const { t } = useTranslation('agreement');
  const inForce = useListAgreements();
  const own = useListAcceptedAgreements({ query: { enabled: hasAccount(useUser()) } });
  const accepted = own.data?.items ?? [];
  const acceptedKeys = accepted.map(keyOf);
  return (
    <Screen title={t('title')}>
      <QueryView query={inForce}>
        {({ items }) => (
          <RowsCard>
            {[...accepted, ...items.filter((each) => !acceptedKeys.includes(keyOf(each)))].map(
              (agreement) => (
                <AgreementRow key={keyOf(agreement)} {...agreement} />
              ),
            )}
          </RowsCard>
        )}
      </QueryView>
      {inForce.data && <FailureBanner error={own.error} />}
      {accepted.length > 0 && <Footnote text={t('acceptedNote')} />}
    </Screen>
  );
}
