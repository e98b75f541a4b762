import type { StaffRole } from '@hecang/domain/staff/role.rules';

export const TEST_STAFF_PASSWORD = 'hecang-test-staff';

/** One member for each role. The role is also the username. */
export const TEST_STAFF: Record<StaffRole, string> = {
  agent: '何小禾',
  moderator: '沈青',
  operations: '周运',
  compliance: '陆正',
  administrator: '顾安',
};
