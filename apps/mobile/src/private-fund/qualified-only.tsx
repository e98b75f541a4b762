import { useListQualifications } from '@hecang/api-client/qualification';
import { THRESHOLDS, type Application } from '@hecang/domain/private-fund/application.schema';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../core/session/use-user';
import { useToday } from '../core/time/business-time';
import { formatMoment } from '../format/moments';
import { Outcome } from '../ui/Outcome';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Timeline } from '../ui/Timeline';
import { QualificationFormScreen } from './qualification-form-screen';

function UnderReview({ basis, createdAt }: Application): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'review' });
  const steps = [
    { title: t('submitted'), hint: formatMoment(createdAt, useToday()), done: true },
    { title: t('checking'), hint: THRESHOLDS[basis], done: false },
    { title: t('opened'), done: false },
  ];
  return (
    <>
      <Outcome icon={Hourglass} title={t('title')} hint={t('hint')} />
      <Timeline steps={steps} />
    </>
  );
}

/** Until the investor is approved, their qualification stands in the screen's place. */
export function QualifiedOnly({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('privateFund');
  const approved = useUser()?.hnwStatus === 'approved';
  const query = useListQualifications(undefined, { query: { enabled: !approved } });
  const latest = query.data?.items[0];
  if (approved || latest?.status === 'approved') return children;
  if (query.data && latest?.status !== 'pending')
    return <QualificationFormScreen rejected={latest} />;
  return (
    <Screen title={t('qualify.title')}>
      <QueryView query={query}>{() => latest && <UnderReview {...latest} />}</QueryView>
    </Screen>
  );
}
