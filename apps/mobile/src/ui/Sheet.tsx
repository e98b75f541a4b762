import X from 'lucide-react-native/icons/x';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../theme/use-wide';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';

const FILL = { flex: 1 };

/** Tells a sheet that one opened from it lies on top. */
const CoverContext = createContext<((covered: boolean) => void) | null>(null);

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** A tall sheet, whose children bring their own scrolling list. */
  tall?: boolean;
}

/** Rises from the bottom of a phone, and is a dialog on a computer. Render it while it is open. */
export function Sheet({ title, onClose, tall, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const shape = `${wide ? 'w-[440px] rounded-3xl' : 'rounded-t-3xl'} ${tall ? 'h-[85%]' : 'max-h-[90%]'}`;
  const [covered, setCovered] = useState(false);
  const cover = use(CoverContext);
  const content = <CoverContext value={setCovered}>{children}</CoverContext>;

  useEffect(() => {
    cover?.(true);
    return () => cover?.(false);
  }, [cover]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-paddingBottom} style={FILL}>
        <View
          className={`flex-1 ${wide ? 'items-center justify-center' : 'justify-end'}`}
          style={{ paddingTop }}
        >
          <View
            className="absolute inset-0 bg-scrim"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View className={`overflow-hidden bg-card ${shape}`} style={{ paddingBottom }}>
            <View className="flex-row items-center justify-between py-2 pl-4 pr-1.5">
              <Heading className="shrink">{title}</Heading>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </View>
            {tall ? (
              <View className="flex-1 gap-3 px-4">{content}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-4 pb-5"
              >
                {content}
              </ScrollView>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
