import { usePublishPost } from '@hecang/api-client/board';
import { postDraftSchema, type BoardPost } from '@hecang/domain/community/post.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { refreshCommunity } from './post-cache';

const formSchema = postDraftSchema.pick({ text: true });

export interface PostForm {
  control: Control<{ text: string }>;
  send: (to: { boardId: string; replyTo?: string }) => void;
  busy: boolean;
  error: unknown;
  published: BoardPost | undefined;
}

export function usePostForm(): PostForm {
  const [clientId] = useState(randomUUID);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '' },
    mode: 'onChange',
  });
  const { mutate, isPending, error, data } = usePublishPost({
    mutation: { onSuccess: () => void refreshCommunity() },
  });
  return {
    control,
    send: ({ boardId, replyTo }) =>
      void handleSubmit(({ text }) => mutate({ id: boardId, data: { text, replyTo, clientId } }))(),
    busy: isPending,
    error,
    published: data,
  };
}
