import { parseArgs } from 'node:util';
import { ACTIVATION_HOURS, newStaffSchema } from '@hecang/domain/staff/staff.schema';
import { runCommand } from '../platform/command';
import { Database } from '../platform/database/database';
import { readSettings } from '../platform/settings';
import { Vault } from '../platform/vault';
import { insertAuditEntry } from './audit.queries';
import { Authenticator } from './authenticator';
import { Invitations } from './invitations';
import { findByUsername, updateStaff } from './staff.queries';

const USAGE = `Usage: npm run staff:create-admin -- <username> <name> [--reset]
The username is 3 to 32 letters, digits, dots or dashes, and starts with a letter.`;

const vault = { provide: Vault, useFactory: () => new Vault(readSettings(process.env)) };

await runCommand([vault, Authenticator, Invitations], async (app) => {
  const options = { reset: { type: 'boolean' } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [username, name] = positionals;
  const admin = newStaffSchema.safeParse({ username, name, roles: ['administrator'] }).data;
  if (!admin) throw new Error(USAGE);

  const invitations = app.get(Invitations);
  const { activationCode } = await app.get(Database).transaction(async (tx) => {
    const existing = await findByUsername(tx, admin.username);
    if (existing && !values.reset) {
      throw new Error(`${admin.username} exists. Add --reset to replace its credentials.`);
    }
    if (existing) await updateStaff(tx, existing.id, { ...admin, enabled: true });
    const invited = await (existing
      ? invitations.inviteAgain(tx, existing.id)
      : invitations.invite(tx, admin));
    await insertAuditEntry(tx, invited, { action: '由命令行设为管理员' });
    return invited;
  });
  console.log(`Within ${ACTIVATION_HOURS} hours, open /office/, choose 激活账号 and enter:`);
  console.log(activationCode);
});
