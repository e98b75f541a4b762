import { lengthOfPost, MAX_POST_LENGTH } from '@hecang/domain/community/post.rules';
import type { BoardPost } from '@hecang/domain/community/post.schema';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../core/api/connectivity';
import { useUser } from '../core/session/use-user';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { toast } from '../ui/Toast';
import type { PostForm } from './use-post-form';

interface ComposeScreenProps extends PropsWithChildren {
  title: string;
  form: PostForm;
  onSend: (() => void) | undefined;
  onPublished: (post: BoardPost) => void;
}

/** The frame of a new post or a reply. Children say where it will go. */
export function ComposeScreen(props: ComposeScreenProps): ReactNode {
  const { title, form, onSend, onPublished, children } = props;
  const { control, published } = form;
  const { t } = useTranslation('community', { keyPrefix: 'compose' });
  const online = useOnline();
  const name = useUser()?.nickname;
  const length = lengthOfPost(useWatch({ control, name: 'text' }));

  const finish = useEffectEvent((post: BoardPost) => {
    toast(t('sent'));
    onPublished(post);
  });
  // In an effect, so that the leave guard is down by then.
  useEffect(() => {
    if (published) finish(published);
  }, [published]);

  const footer = (
    <>
      <FailureBanner error={form.error} />
      <View className="flex-row justify-between gap-3">
        <Caption numberOfLines={1} className="shrink">
          {t('signed', { name })}
        </Caption>
        <Caption tone={length > MAX_POST_LENGTH ? 'danger' : 'muted'}>
          {t('counter', { length, max: MAX_POST_LENGTH })}
        </Caption>
      </View>
      <Button
        label={t(online ? 'send' : 'offline')}
        disabled={!online || !onSend}
        busy={form.busy}
        onPress={() => onSend?.()}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <LeaveGuard when={length > 0 && !published} />
      {children}
      <Card>
        <TextField
          control={control}
          name="text"
          label={t('text')}
          placeholder={t('placeholder')}
          multiline
          autoFocus
          className="h-44"
        />
      </Card>
      <Footnote text={t('manners')} />
    </Screen>
  );
}
