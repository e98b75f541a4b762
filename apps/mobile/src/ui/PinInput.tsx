import { TRADE_PASSWORD_LENGTH } from '@hecang/domain/account/trade-proof.schema';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Input } from './Input';

const CELLS = Array.from({ length: TRADE_PASSWORD_LENGTH }, (_cell, index) => index);

interface PinInputProps {
  label: string;
  /** Called at the sixth digit, after which the input is empty again. */
  onEnter: (digits: string) => void;
  busy?: boolean;
}

/** Six hidden digits. One real input lies over the cells, so any keyboard works. */
export function PinInput({ label, onEnter, busy }: PinInputProps): ReactNode {
  const [digits, setDigits] = useState('');
  const filled = busy ? TRADE_PASSWORD_LENGTH : digits.length;

  function type(text: string): void {
    if (busy) return;
    const typed = text.normalize('NFKC').replace(/\D/g, '');
    const complete = typed.length === TRADE_PASSWORD_LENGTH;
    setDigits(complete ? '' : typed);
    if (complete) onEnter(typed);
  }

  return (
    <View className="w-full max-w-[340px] flex-row gap-2 self-center">
      {CELLS.map((cell) => (
        <View
          key={cell}
          className={`h-12 flex-1 items-center justify-center rounded-xl border-[1.5px] bg-page ${cell === filled ? 'border-primary' : 'border-rule'}`}
        >
          {cell < filled && <View className="h-2.5 w-2.5 rounded-full bg-ink" />}
        </View>
      ))}
      <Input
        label={label}
        value={digits}
        onChangeText={type}
        maxLength={TRADE_PASSWORD_LENGTH}
        inputMode="numeric"
        autoComplete="off"
        secureTextEntry
        caretHidden
        autoFocus
        // iOS sends no touches to a fully transparent view.
        className="absolute inset-0 opacity-[0.02]"
      />
    </View>
  );
}
