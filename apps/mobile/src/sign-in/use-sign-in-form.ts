import { sendSignInCode } from '@hecang/api-client/auth';
import { signIn } from '@hecang/api-client/sign-in';
import { codeRequestSchema, type CodeRequest } from '@hecang/domain/auth/auth.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { setSession } from '../core/session/session-store';
import { useCodeSteps, type CodeSteps } from '../one-time-code/use-code-steps';
import { deviceName } from './device-name';

interface SignInForm extends CodeSteps {
  control: Control<CodeRequest>;
  sendCode: () => void;
}

export function useSignInForm(): SignInForm {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { mobile: '' },
  });
  const steps = useCodeSteps({
    send: (mobile) => sendSignInCode({ mobile }),
    verify: (mobile, code) => signIn({ mobile, code, deviceName: deviceName() }).then(setSession),
  });
  return { ...steps, control, sendCode: handleSubmit(({ mobile }) => steps.sendTo(mobile)) };
}
