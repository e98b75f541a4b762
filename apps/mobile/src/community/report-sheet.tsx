import { useReportPost } from '@hecang/api-client/post';
import {
  REPORT_REASON_NAMES,
  REPORT_REASONS,
  type ReportReason,
} from '@hecang/domain/community/post.rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { RadioList } from '../ui/RadioList';
import { Sheet } from '../ui/Sheet';
import { toast } from '../ui/Toast';
import { refreshCommunity } from './post-cache';

const OPTIONS = REPORT_REASONS.map((value) => ({ value, label: REPORT_REASON_NAMES[value] }));

export function ReportSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('community', { keyPrefix: 'report' });
  const [reason, setReason] = useState<ReportReason>();
  const { mutate, error, isPending } = useReportPost({
    mutation: {
      onSuccess: () => {
        toast(t('sent'));
        onClose();
        void refreshCommunity();
      },
    },
  });
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Caption>{t('hint')}</Caption>
      <RadioList label={t('reason')} options={OPTIONS} value={reason} onChange={setReason} />
      <FailureBanner error={error} />
      <Button
        label={t('send')}
        disabled={!reason}
        busy={isPending}
        onPress={() => reason && mutate({ id, data: { reason } })}
      />
    </Sheet>
  );
}
