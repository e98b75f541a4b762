import { changeMobile, sendNewMobileCode } from '@hecang/api-client/profile';
import { newMobileSchema } from '@hecang/domain/account/profile.schema';
import { maskMobile, type CodeSent } from '@hecang/domain/auth/auth.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useUser } from '../core/session/use-user';
import { CodeField } from '../one-time-code/code-field';
import { TradeFooter } from '../trade-proof/trade-footer';
import { useTrade } from '../trade-proof/use-trade';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Footnote } from '../ui/Footnote';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { toast } from '../ui/Toast';

export function ChangeMobileScreen(): ReactNode {
  const { t } = useTranslation('security', { keyPrefix: 'mobile' });
  const navigation = useAppNavigation();
  const user = useUser();
  const trade = useTrade();
  const { control, handleSubmit, trigger, getValues } = useForm({
    resolver: zodResolver(newMobileSchema),
    mode: 'onTouched',
    defaultValues: { mobile: '', code: '' },
  });

  const requestCode = async (): Promise<CodeSent | undefined> =>
    (await trigger('mobile')) ? sendNewMobileCode({ mobile: getValues('mobile') }) : undefined;

  const submit = handleSubmit((change) =>
    trade.start({
      summary: t('summary', { mobile: maskMobile(change.mobile) }),
      passwordOnly: true,
      send: (proof) => changeMobile({ ...change, ...proof }),
      onDone: () => {
        toast(t('done'));
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      title={t('title')}
      footer={<TradeFooter trade={trade} label={t('confirm')} onPress={submit} />}
    >
      {user && (
        <Card>
          <Fact label={t('current')} value={maskMobile(user.mobile)} />
        </Card>
      )}
      <Card className="gap-3">
        <TextField
          control={control}
          name="mobile"
          label={t('next')}
          placeholder={t('placeholder')}
          inputMode="tel"
        />
        <CodeField
          control={control}
          name="code"
          requestCode={requestCode}
          onSubmitEditing={() => submit()}
        />
      </Card>
      <Footnote text={t('note')} />
    </Screen>
  );
}
