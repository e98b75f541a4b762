export const STAFF_ROLES = [
  'agent',
  'moderator',
  'operations',
  'compliance',
  'administrator',
] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const ROLE_NAMES: Record<StaffRole, string> = {
  agent: '客服',
  moderator: '社区审核',
  operations: '运营',
  compliance: '合规',
  administrator: '管理员',
};

/** An administrator may do everything, and what names no role is open to all staff. */
export function isAllowed(held: readonly StaffRole[], needed: readonly StaffRole[]): boolean {
  return (
    needed.length === 0 || held.some((role) => role === 'administrator' || needed.includes(role))
  );
}

/** The roles that may look at an investor's masked details, orders and ledger. */
export const INVESTOR_READERS: StaffRole[] = ['agent', 'operations', 'compliance'];
