import type { Reply } from '@hecang/domain/support/chat.schema';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

// Browsers have no `randomUUID` on plain HTTP.
const newClientId = (): string => crypto.getRandomValues(new Uint32Array(4)).join('-');

/** In the query cache a draft outlives a switch of chats, and ends at sign-out. */
export function useDraft(userId: string): [Reply, (text: string) => void] {
  const queryKey = ['draft', userId];
  const queryClient = useQueryClient();
  const [draft, setDraft] = useState(
    useQuery<Reply>({ queryKey, queryFn: skipToken, gcTime: Infinity }).data ?? { text: '' },
  );
  function edit(text: string): void {
    const edited = { text, clientId: newClientId() };
    setDraft(edited);
    queryClient.setQueryData(queryKey, edited);
  }
  return [draft, edit];
}
