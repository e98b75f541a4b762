import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reasonOf } from '../core/api/reason-of';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Banner, FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Footnote } from '../ui/Footnote';
import { PinInput } from '../ui/PinInput';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BiometricPrompt } from './biometric-prompt';
import { useBiometrics } from './biometrics';
import { ForgotPasswordLink } from './forgot-password-link';
import { hashTradePassword } from './hash-trade-password';
import { tradeFailureOf } from './trade-failure';
import type { Trade, TradeRequest } from './use-trade';

function PasswordEntry({ trade }: { trade: Trade }): ReactNode {
  const { t } = useTranslation('tradeProof');
  const navigation = useAppNavigation();

  const enter = async (digits: string): Promise<void> =>
    trade.prove({ tradePassword: await hashTradePassword(digits) });

  function resetPassword(): void {
    trade.dismiss();
    trade.clearError();
    navigation.navigate('ResetPassword');
  }

  return (
    <>
      <PinInput label={t('password')} onEnter={enter} busy={trade.busy} />
      <FailureBanner error={trade.error} />
      {!trade.busy && <ForgotPasswordLink onPress={resetPassword} />}
    </>
  );
}

function UnknownOutcome({ trade }: { trade: Trade }): ReactNode {
  const { t } = useTranslation(['tradeProof', 'core']);
  const reason = reasonOf(trade.error);
  return (
    <>
      <Banner
        tone="danger"
        text={trade.request?.passwordOnly ? reason : t('unknown', { reason })}
      />
      <Button label={t('core:retry')} onPress={trade.retry} />
    </>
  );
}

interface OpenSheetProps {
  trade: Trade;
  request: TradeRequest<unknown>;
  enrolled: boolean;
}

function OpenSheet({ trade, request, enrolled }: OpenSheetProps): ReactNode {
  const { t } = useTranslation('tradeProof');
  const [biometric, setBiometric] = useState(enrolled && !request.passwordOnly);
  // After any failure the system's prompt stays shut, and the password takes over.
  if (biometric && trade.error) setBiometric(false);

  const entry = biometric ? (
    <BiometricPrompt
      message={[request.summary, request.figure].filter(Boolean).join(' ')}
      onUnlocked={(deviceSecret) => trade.prove({ deviceSecret })}
      onDeclined={() => setBiometric(false)}
    />
  ) : (
    <PasswordEntry trade={trade} />
  );

  return (
    <Sheet title={t(biometric ? 'biometrics.title' : 'title')} onClose={trade.dismiss}>
      <View className="items-center">
        <Text size="label" tone="secondary" className="text-center">
          {request.summary}
        </Text>
        {request.figure !== undefined && (
          <Text size="display" strong>
            {request.figure}
          </Text>
        )}
      </View>
      {trade.error && tradeFailureOf(trade.error) === 'unknown' ? (
        <UnknownOutcome trade={trade} />
      ) : (
        entry
      )}
      {trade.busy && <Footnote text={t('sending')} />}
    </Sheet>
  );
}

export function TradePasswordSheet({ trade }: { trade: Trade }): ReactNode {
  const enrolled = useBiometrics() === 'on';
  return trade.request && <OpenSheet trade={trade} request={trade.request} enrolled={enrolled} />;
}
