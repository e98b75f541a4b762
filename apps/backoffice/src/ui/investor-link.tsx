import { INVESTOR_READERS } from '@hecang/domain/staff/role.rules';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useHasRole } from '../session/signed-in-staff';

/** Plain text for a role that may not open an investor's page. */
export function InvestorLink({
  id,
  children = id,
}: {
  id: string;
  children?: ReactNode;
}): ReactNode {
  return useHasRole(...INVESTOR_READERS) ? (
    <Link to={`/investors/${id}`}>{children}</Link>
  ) : (
    children
  );
}
