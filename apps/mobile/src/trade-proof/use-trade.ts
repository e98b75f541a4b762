import type { TradeProof } from '@hecang/domain/account/trade-proof.schema';
import { IDEMPOTENCY_HEADER } from '@hecang/domain/api/headers';
import { useMutation } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { refreshAfterTrade } from '../core/api/query-client';
import { showsKeyUsed, tradeFailureOf } from './trade-failure';

export interface TradeRequest<Reply> {
  /** What the password sheet says is being confirmed: `买入 青岚成长混合A`, and `¥10,000.00`. */
  summary: string;
  figure?: string;
  /** For a change to the account itself, which biometrics cannot confirm. */
  passwordOnly?: boolean;
  /** Spread `proof` into the body, and pass `options` on: it holds the idempotency key. */
  send(proof: TradeProof, options: AxiosRequestConfig): Promise<Reply>;
  onDone(reply: Reply): void;
}

export interface Trade {
  /** Opens the password sheet. */
  start: <Reply>(request: TradeRequest<Reply>) => void;
  /** The last failure. It stays after a refusal closes the sheet, for the form to show. */
  error: unknown;
  clearError: () => void;
  request?: TradeRequest<unknown>;
  busy: boolean;
  prove: (proof: TradeProof) => void;
  retry: () => void;
  dismiss: () => void;
}

/** Any call that needs the trade password. Show it with `TradeFooter` or `TradePasswordSheet`. */
export function useTrade(): Trade {
  const [request, setRequest] = useState<TradeRequest<unknown>>();
  // The key lasts until a trade is known to have used it, so no repeat can trade twice.
  const [key, setKey] = useState(randomUUID);

  function finish(): void {
    setRequest(undefined);
    void refreshAfterTrade();
  }

  const attempt = useMutation({
    mutationFn: async (proof: TradeProof) =>
      request?.send(proof, { headers: { [IDEMPOTENCY_HEADER]: key } }),
    onSuccess: (reply) => {
      void notificationAsync(NotificationFeedbackType.Success);
      setKey(randomUUID());
      finish();
      request?.onDone(reply);
    },
    onError: (error) => {
      void notificationAsync(NotificationFeedbackType.Error);
      if (showsKeyUsed(error)) setKey(randomUUID());
      if (tradeFailureOf(error) === 'refused') finish();
    },
  });

  return {
    start: (next) => {
      attempt.reset();
      setRequest(next);
    },
    error: attempt.error,
    clearError: attempt.reset,
    request,
    busy: attempt.isPending,
    prove: attempt.mutate,
    retry: () => attempt.variables && attempt.mutate(attempt.variables),
    dismiss: () => !attempt.isPending && setRequest(undefined),
  };
}
