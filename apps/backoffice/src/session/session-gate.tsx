import { getSignedInStaff } from '@hecang/api-client/staff-session';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isSignedOut, SESSION_KEY } from '../shell/query-client';
import { LoadFailure } from '../ui/loaded';
import { SignInPage } from './sign-in-page';
import { SignedInStaff } from './signed-in-staff';

interface Props {
  otherSignIn: ReactNode;
  children: ReactNode;
}

/** Signing in keeps the address, so a link to any page survives it. */
export function SessionGate({ otherSignIn, children }: Props): ReactNode {
  const session = useQuery({
    queryKey: SESSION_KEY,
    queryFn: () =>
      getSignedInStaff().catch((error) => (isSignedOut(error) ? null : Promise.reject(error))),
  });
  if (session.data) return <SignedInStaff value={session.data}>{children}</SignedInStaff>;
  if (session.data === null) return <SignInPage otherSignIn={otherSignIn} />;
  return session.isError && <LoadFailure query={session} />;
}
