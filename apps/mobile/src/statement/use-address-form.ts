import {
  getGetStatementAddressQueryKey,
  sendAddressCode,
  verifyStatementAddress,
} from '@hecang/api-client/statement-address';
import {
  mailCodeRequestSchema,
  type MailCodeRequest,
} from '@hecang/domain/statement/statement.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { queryClient } from '../core/api/query-client';
import { useCodeSteps, type CodeSteps } from '../one-time-code/use-code-steps';

export interface AddressForm extends CodeSteps {
  control: Control<MailCodeRequest>;
  sendCode: () => void;
}

export function useAddressForm(onVerified: (email: string) => void): AddressForm {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(mailCodeRequestSchema),
    defaultValues: { email: '' },
  });
  const steps = useCodeSteps({
    send: (email) => sendAddressCode({ email }),
    verify: async (email, code) => {
      const address = await verifyStatementAddress({ email, code });
      queryClient.setQueryData(getGetStatementAddressQueryKey(), address);
      onVerified(email);
    },
  });
  return { ...steps, control, sendCode: handleSubmit(({ email }) => steps.sendTo(email)) };
}
