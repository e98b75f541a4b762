import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { PinCard } from './pin-card';

interface NewPasswordCardProps {
  /** Called once the same six digits have been typed twice. */
  onChosen: (digits: string) => void;
  busy?: boolean;
}

export function NewPasswordCard({ onChosen, busy }: NewPasswordCardProps): ReactNode {
  const { t } = useTranslation('tradeProof', { keyPrefix: 'newPassword' });
  const [first, setFirst] = useState<string>();
  const [differs, setDiffers] = useState(false);

  function enter(digits: string): void {
    setFirst(first ? undefined : digits);
    setDiffers(first !== undefined && first !== digits);
    if (first === digits) onChosen(digits);
  }

  return (
    <PinCard
      label={t(first || busy ? 'repeat' : 'choose')}
      hint={t('hint')}
      onEnter={enter}
      busy={busy}
    >
      {differs && <Banner tone="danger" text={t('differs')} />}
    </PinCard>
  );
}
