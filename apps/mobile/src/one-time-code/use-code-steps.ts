import type { CodeSent } from '@hecang/domain/auth/auth.schema';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useCountdown } from './use-countdown';

export interface CodeSteps {
  /** The number or address whose code is being asked for. Absent while that is being typed. */
  awaitingCodeFor?: string;
  resendIn: number;
  busy: boolean;
  error: unknown;
  sendTo: (recipient: string) => void;
  verify: (code: string) => Promise<unknown>;
  changeRecipient: () => void;
}

interface CodeCalls {
  send: (recipient: string) => Promise<CodeSent>;
  verify: (recipient: string, code: string) => Promise<void>;
}

/** First a number or an address is typed, and then the code that was sent to it. */
export function useCodeSteps(calls: CodeCalls): CodeSteps {
  const [sentTo, setSentTo] = useState('');
  const [editing, setEditing] = useState(true);
  const [resendIn, startCountdown] = useCountdown();
  const verifying = useMutation({ mutationFn: (code: string) => calls.verify(sentTo, code) });
  const sending = useMutation({
    mutationFn: calls.send,
    onMutate: verifying.reset,
    onSuccess: ({ resendAfterSeconds }, recipient) => {
      setSentTo(recipient);
      setEditing(false);
      startCountdown(resendAfterSeconds);
    },
  });

  return {
    awaitingCodeFor: editing ? undefined : sentTo,
    resendIn,
    busy: sending.isPending || verifying.isPending,
    error: verifying.error ?? sending.error,
    sendTo: (recipient) => {
      // The code already sent there is still good.
      if (recipient === sentTo && resendIn > 0) setEditing(false);
      else sending.mutate(recipient);
    },
    verify: verifying.mutateAsync,
    changeRecipient: () => {
      verifying.reset();
      setEditing(true);
    },
  };
}
