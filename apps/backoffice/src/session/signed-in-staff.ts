import { isAllowed, type StaffRole } from '@hecang/domain/staff/role.rules';
import type { StaffMember } from '@hecang/domain/staff/staff.schema';
import { createContext, use } from 'react';

export const SignedInStaff = createContext<StaffMember | null>(null);

export function useSignedInStaff(): StaffMember {
  const member = use(SignedInStaff);
  if (!member) throw new Error('useSignedInStaff needs a SessionGate above it');
  return member;
}

export const useHasRole = (...roles: StaffRole[]): boolean =>
  isAllowed(useSignedInStaff().roles, roles);
