import { askSupport } from '@hecang/api-client/support';
import type { SupportMessage } from '@hecang/domain/support/chat.schema';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useEffect } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { refresh } from '../core/api/query-client';
import { reasonOf } from '../core/api/reason-of';
import { keptOnDevice } from '../core/kept-on-device';
import { onUserChange } from '../core/session/session-store';
import { businessTimeAt } from '../core/time/business-time';

export interface ChatLine extends SupportMessage {
  sending?: boolean;
  failure?: string;
}

/** What the investor wrote, newest first. It stays on the device until the server's list has it. */
const useOutgoing = create(
  persist(() => ({ lines: [] as ChatLine[] }), {
    ...keptOnDevice('hecang.outgoing-messages'),
    partialize: ({ lines }) => ({
      lines: lines.map(({ sending, ...line }) =>
        sending ? { ...line, failure: t('chat.interrupted', { ns: 'help' }) } : line,
      ),
    }),
  }),
);

const change = (edit: (lines: ChatLine[]) => ChatLine[]): void =>
  void useOutgoing.setState(({ lines }) => ({ lines: edit(lines) }));

onUserChange(() => change(() => []));

export const discardLine = ({ id }: ChatLine): void =>
  change((lines) => lines.filter((line) => line.id !== id));

/** A line keeps its id, so the server takes it once however often it is sent. */
export async function deliverLine({ id, text, orderId }: ChatLine): Promise<void> {
  const mark = (sending: boolean, failure?: string): void =>
    change((lines) => lines.map((line) => (line.id === id ? { ...line, sending, failure } : line)));
  mark(true);
  try {
    await askSupport({ clientId: id, text, orderId: orderId ?? undefined });
    mark(false);
    void refresh('/support');
  } catch (error) {
    mark(false, reasonOf(error));
  }
}

export function sendMessage(text: string, orderId: string | null = null): void {
  const id = randomUUID();
  const createdAt = businessTimeAt(Date.now()).toISOString();
  const line: ChatLine = {
    id,
    clientId: id,
    sender: 'investor',
    agentName: null,
    text,
    orderId,
    createdAt,
  };
  change((lines) => [line, ...lines]);
  void deliverLine(line);
}

/** The server's messages, after those that are still on their way. Newest first. */
export function useChatLines(stored: SupportMessage[]): ChatLine[] {
  const { lines } = useOutgoing();
  const hasArrived = ({ id }: ChatLine): boolean => stored.some(({ clientId }) => clientId === id);
  useEffect(() => lines.filter(hasArrived).forEach(discardLine));
  return [...lines.filter((line) => !hasArrived(line)), ...stored];
}
