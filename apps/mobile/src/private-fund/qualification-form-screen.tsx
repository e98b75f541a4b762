import {
  BASES,
  THRESHOLDS,
  type Application,
} from '@hecang/domain/private-fund/application.schema';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TradeButtons } from '../trade-proof/trade-buttons';
import { Banner, FailureBanner } from '../ui/Banner';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { LeaveGuard } from '../ui/LeaveGuard';
import { RadioList } from '../ui/RadioList';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { IntroCard } from './intro-card';
import { ProofCard } from './proof-card';
import { useQualificationForm, type QualificationForm } from './use-qualification-form';

function Footer({ form }: { form: QualificationForm }): ReactNode {
  const { t } = useTranslation('privateFund');
  const blockedBy = form.proof ? null : t('proof.missing');
  const busy = form.percentSent !== undefined;
  const label = busy ? t('qualify.uploading', { percent: form.percentSent }) : t('qualify.submit');
  return (
    <>
      <FailureBanner error={form.error} />
      <TradeButtons label={label} busy={busy} blockedBy={blockedBy} onPress={form.submit} />
    </>
  );
}

export function QualificationFormScreen({ rejected }: { rejected?: Application }): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'qualify' });
  const form = useQualificationForm(rejected?.basis);
  const options = BASES.map((value) => ({
    value,
    label: THRESHOLDS[value],
    hint: t(`evidence.${value}`),
  }));
  return (
    <Screen title={t('title')} footer={<Footer form={form} />}>
      {rejected ? (
        <Banner tone="danger" text={t('rejected')}>
          <Text size="label" tone="danger" strong className="max-w-full">
            {t('reason', { reason: rejected.reason })}
          </Text>
        </Banner>
      ) : (
        <IntroCard />
      )}
      <Card title={t('basis')} className="pb-1">
        <Caption className="-mt-1.5">{t('either')}</Caption>
        <RadioList
          label={t('basis')}
          options={options}
          value={form.basis}
          onChange={form.chooseBasis}
        />
      </Card>
      <ProofCard form={form} />
      <Footnote icon={LockKeyhole} text={t('privacy')} />
      <LeaveGuard when={form.proof !== null} />
    </Screen>
  );
}
