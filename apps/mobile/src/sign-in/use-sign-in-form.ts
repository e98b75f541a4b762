import { useSendSignInCode } from '@hecang/api-client/auth';
import { useSignIn } from '@hecang/api-client/sign-in';
import { codeRequestSchema, type CodeRequest } from '@hecang/domain/auth/auth.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { setSession } from '../core/session/session-store';
import { useCountdown } from '../one-time-code/use-countdown';
import { deviceName } from './device-name';

interface SignInForm {
  control: Control<CodeRequest>;
  /** The number whose code is being asked for. */
  awaitingCodeFor?: string;
  resendIn: number;
  busy: boolean;
  error: unknown;
  sendCode: () => void;
  verify: (code: string) => Promise<unknown>;
  changeMobile: () => void;
}

export function useSignInForm(): SignInForm {
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { mobile: '' } });
  const [sentTo, setSentTo] = useState('');
  const [editing, setEditing] = useState(true);
  const [resendIn, startCountdown] = useCountdown();
  const signIn = useSignIn({ mutation: { onSuccess: setSession } });
  const send = useSendSignInCode({
    mutation: {
      onMutate: signIn.reset,
      onSuccess: ({ resendAfterSeconds }, { data }) => {
        setSentTo(data.mobile);
        setEditing(false);
        startCountdown(resendAfterSeconds);
      },
    },
  });

  return {
    control: form.control,
    awaitingCodeFor: editing ? undefined : sentTo,
    resendIn,
    busy: send.isPending || signIn.isPending,
    error: signIn.error ?? send.error,
    sendCode: form.handleSubmit((data) => {
      // The code already sent to this number is still good.
      if (data.mobile === sentTo && resendIn > 0) setEditing(false);
      else send.mutate({ data });
    }),
    verify: (code) =>
      signIn.mutateAsync({ data: { mobile: sentTo, code, deviceName: deviceName() } }),
    changeMobile: () => {
      signIn.reset();
      setEditing(true);
    },
  };
}
