import { SMS_CODE_LENGTH } from '@hecang/domain/auth/auth.schema';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import OtpTextInput from 'react-native-otp-textinput';
import { fontFamily } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

const CELLS = { gap: 8 };
const CELL = {
  flex: 1,
  minWidth: 0,
  margin: 0,
  borderWidth: 1.5,
  borderBottomWidth: 1.5,
  borderRadius: 12,
  fontFamily: fontFamily.strong[0],
};

/** Sends the code at its sixth digit, and empties itself when `onEnter` rejects. */
export function CodeInput({ onEnter }: { onEnter: (code: string) => Promise<unknown> }): ReactNode {
  const { t } = useTranslation('oneTimeCode');
  const colors = useColors();
  const cells = useRef<OtpTextInput>(null);
  const lastSeen = useRef('');

  function follow(code: string): void {
    // A paste is reported twice: in one cell, and again once it is spread out.
    if (code.length === SMS_CODE_LENGTH && code !== lastSeen.current) {
      onEnter(code).catch(() => cells.current?.clear());
    }
    lastSeen.current = code;
  }

  const cellStyle = { ...CELL, color: colors.ink, backgroundColor: colors.page };
  return (
    <OtpTextInput
      ref={cells}
      aria-label={t('code')}
      inputCount={SMS_CODE_LENGTH}
      maxLength={SMS_CODE_LENGTH}
      autoComplete="one-time-code"
      keyboardType="number-pad"
      autoFocus
      tintColor={colors.primary}
      offTintColor={colors.rule}
      containerStyle={CELLS}
      textInputStyle={cellStyle}
      handleTextChange={follow}
      handleCellTextChange={(text) => text.length > 1 && cells.current?.setValue(text)}
    />
  );
}
