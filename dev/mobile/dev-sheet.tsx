import type { SignInReply } from '@hecang/domain/account/account.schema';
import type { Page } from '@hecang/domain/api/page.schema';
import { dateOf, timeOf } from '@hecang/domain/calendar/business-date';
import { dayText } from '@hecang/domain/calendar/date-text';
import { refresh } from '@hecang/mobile/src/core/api/query-client';
import { setSession } from '@hecang/mobile/src/core/session/session-store';
import { useNow } from '@hecang/mobile/src/core/time/business-time';
import { FailureBanner } from '@hecang/mobile/src/ui/Banner';
import { Button } from '@hecang/mobile/src/ui/Button';
import { Chip } from '@hecang/mobile/src/ui/Chip';
import { Sheet } from '@hecang/mobile/src/ui/Sheet';
import { Text } from '@hecang/mobile/src/ui/Text';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { inventIdentity } from '../stand-ins/identities';
import { TEST_LOGINS, TEST_TRADE_PASSWORD } from '../test-logins';
import { CaughtMail } from './caught-mail';
import { postDev, useDevPoll } from './dev-calls';

const SMS_SHOWN = 3;

/** Far above the serials of the demo's own people. */
const freshSerial = (): number => 1_000_000 + Math.floor(Math.random() * 9_000_000);

function Lines({ title, lines }: { title: string; lines: string[] }): ReactNode {
  return (
    <View className="gap-1">
      <Text strong>{title}</Text>
      {lines.map((line, index) => (
        <Text key={index} size="label" tone="secondary" selectable>
          {line}
        </Text>
      ))}
    </View>
  );
}

export function DevSheet({ onClose }: { onClose: () => void }): ReactNode {
  const now = useNow();
  const officeUrl = useDevPoll<{ officeUrl: string | null }>('state')?.officeUrl;
  const inbox = useDevPoll<Page<{ mobile: string; text: string }>>('sms')?.items ?? [];
  const [identity] = useState(() => inventIdentity(freshSerial()));
  const nextDay = useMutation({
    mutationFn: () => postDev('next-trading-day'),
    onSuccess: () => refresh('/'),
  });
  const signIn = useMutation({
    mutationFn: (mobile: string) => postDev<SignInReply>('sign-in', { mobile }),
    onSuccess: (session) => {
      setSession(session);
      onClose();
    },
  });

  return (
    <Sheet title="开发面板" onClose={onClose}>
      <FailureBanner error={nextDay.error ?? signIn.error} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Lines
          title="业务时间"
          lines={[`${dateOf(now).slice(0, 4)}年${dayText(dateOf(now))}${timeOf(now)}`]}
        />
        <Button label="下一交易日" compact busy={nextDay.isPending} onPress={nextDay.mutate} />
      </View>
      <View>
        <Lines title="测试登录" lines={[`交易密码均为 ${TEST_TRADE_PASSWORD}`]} />
        <View className="flex-row flex-wrap gap-x-2">
          {Object.values(TEST_LOGINS).map(({ mobile, label }) => (
            <Chip key={mobile} label={label} on="card" onPress={() => signIn.mutate(mobile)} />
          ))}
        </View>
      </View>
      <Lines
        title="可用于开户的新身份"
        lines={[
          `姓名 ${identity.realName}`,
          `身份证号 ${identity.idNumber}`,
          `银行卡号 ${identity.cardNumber}`,
        ]}
      />
      <Lines
        title={inbox.length > 0 ? '短信' : '短信（还没有）'}
        lines={inbox.slice(0, SMS_SHOWN).map(({ mobile, text }) => `${mobile} ${text}`)}
      />
      <CaughtMail />
      {officeUrl ? (
        <Button
          label="打开后台"
          variant="secondary"
          compact
          onPress={() => Linking.openURL(officeUrl)}
        />
      ) : null}
    </Sheet>
  );
}
