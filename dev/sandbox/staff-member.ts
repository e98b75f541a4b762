import { STAFF_ROLES, type StaffRole } from '@hecang/domain/staff/role.rules';
import type { NewStaff } from '@hecang/domain/staff/staff.schema';
import { Vault } from '@hecang/server/platform/vault';
import { Invitations } from '@hecang/server/staff/invitations';
import { SESSION_COOKIE, setSessionCookie } from '@hecang/server/staff/session-cookie';
import { openStaffSession } from '@hecang/server/staff/staff-session.queries';
import { findByUsername, setPassword } from '@hecang/server/staff/staff.queries';
import { TEST_STAFF, TEST_STAFF_PASSWORD } from '../test-staff';
import { Caller } from './caller';
import type { Sandbox } from './sandbox';

type Office = Pick<Sandbox, 'app' | 'db'>;

async function hire({ app, db }: Office, newcomer: NewStaff): Promise<{ id: string }> {
  const passwordHash = await app.get(Vault).hashPassword(TEST_STAFF_PASSWORD);
  return db.transaction(async (tx) => {
    const member = await app.get(Invitations).invite(tx, newcomer);
    await setPassword(tx, member.id, passwordHash);
    return member;
  });
}

/** A signed-in member of staff, who acts through the same calls as the back office. */
export class StaffMember extends Caller {
  constructor(
    app: Sandbox['app'],
    readonly id: string,
    readonly token: string,
  ) {
    super(app, { cookie: `${SESSION_COOKIE}=${token}` });
  }

  /** The role's test member, or a colleague of theirs. Either is hired on first use. */
  static async signIn(
    office: Office,
    role: StaffRole,
    { username, name }: Omit<NewStaff, 'roles'> = { username: role, name: TEST_STAFF[role] },
  ): Promise<StaffMember> {
    const { id } =
      (await findByUsername(office.db, username)) ??
      (await hire(office, { username, name, roles: [role] }));
    return new StaffMember(office.app, id, await openStaffSession(office.db, id));
  }
}

/** `POST /dev/staff/<role>` signs the browser in as that role's test member. */
export function addStaffSignInRoutes(office: Office): void {
  const fastify = office.app.getHttpAdapter().getInstance();
  for (const role of STAFF_ROLES) {
    fastify.post(`/dev/staff/${role}`, async (_request, reply) => {
      setSessionCookie(reply, (await StaffMember.signIn(office, role)).token);
      return reply.status(204).send();
    });
  }
}
