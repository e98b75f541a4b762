import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '../core/kept-on-device';
import { IconButton } from './IconButton';
import { Text, type TextProps } from './Text';

const MASK = '****';

const useEye = create(persist(() => ({ closed: false }), keptOnDevice('hecang.eye')));

/** For an investor's amount inside a sentence or a label. */
export function useMask(): (amount: string) => string {
  const { closed } = useEye();
  return (amount) => (closed ? MASK : amount);
}

/** For a sentence that the server wrote: hides each `¥1,000.00` and `4,992.50 份` in it. */
export function useSentenceMask(): (sentence: string) => string {
  const mask = useMask();
  return (sentence) => sentence.replace(/¥[\d,]+\.\d\d|[\d,]+\.\d\d(?= 份)/g, mask);
}

/** An investor's own money or units, which the eye hides. */
export function Amount({ children, ...props }: TextProps & { children: string }): ReactNode {
  return <Text {...props}>{useMask()(children)}</Text>;
}

export function AmountsEye(): ReactNode {
  const { t } = useTranslation();
  const { closed } = useEye();
  return (
    <IconButton
      icon={closed ? EyeOff : Eye}
      label={t(closed ? 'showAmounts' : 'hideAmounts')}
      onPress={() => useEye.setState({ closed: !closed })}
      tone="on-hero-soft"
      size={16}
      className="-my-3.5 -ml-2"
    />
  );
}
