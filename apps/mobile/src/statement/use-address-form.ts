import {
  getGetStatementAddressQueryKey,
  useSendAddressCode,
  useVerifyStatementAddress,
} from '@hecang/api-client/statement-address';
import {
  mailCodeRequestSchema,
  type MailCodeRequest,
} from '@hecang/domain/statement/statement.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { queryClient } from '../core/api/query-client';
import { useCountdown } from '../one-time-code/use-countdown';

export interface AddressForm {
  control: Control<MailCodeRequest>;
  /** The address whose code is being asked for. */
  sentTo: string | null;
  resendIn: number;
  busy: boolean;
  error: unknown;
  sendCode: () => void;
  verify: (email: string, code: string) => Promise<void>;
  editAddress: () => void;
}

export function useAddressForm(onVerified: (email: string) => void): AddressForm {
  const form = useForm({
    resolver: zodResolver(mailCodeRequestSchema),
    defaultValues: { email: '' },
  });
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [resendIn, startCountdown] = useCountdown();
  const verify = useVerifyStatementAddress();
  const send = useSendAddressCode({
    mutation: {
      onMutate: verify.reset,
      onSuccess: ({ resendAfterSeconds }, { data }) => {
        setSentTo(data.email);
        startCountdown(resendAfterSeconds);
      },
    },
  });
  return {
    control: form.control,
    sentTo,
    resendIn,
    busy: send.isPending,
    error: verify.error ?? send.error,
    sendCode: form.handleSubmit((data) => send.mutate({ data })),
    verify: async (email, code) => {
      const address = await verify.mutateAsync({ data: { email, code } });
      queryClient.setQueryData(getGetStatementAddressQueryKey(), address);
      onVerified(email);
    },
    editAddress: () => setSentTo(null),
  };
}
