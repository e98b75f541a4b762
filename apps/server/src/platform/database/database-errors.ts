import pg from 'pg';

export function violatesUnique(error: unknown, index: string): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505' && error.constraint === index;
}

/** A NUL, half an emoji or a year 0, which JSON and ISO 8601 allow and PostgreSQL does not. */
export function isUnstorableInput(error: unknown): boolean {
  if (!(error instanceof pg.DatabaseError)) return false;
  const isBadJson = error.code === '22P02' && error.message.includes('json');
  return isBadJson || /^(22021|22P05|22008)$/.test(error.code ?? '');
}

export function isDatabaseDown(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  // pg gives its own connection errors a message and no code.
  return (
    /^(08...|57P0.|53300)$/.test(code) ||
    /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/.test(
      code,
    ) ||
    /Connection terminated|not queryable|trying to connect/.test(error.message)
  );
}

/** A fault that says nothing about the data: an outage, a deadlock, a timeout or a full disk. */
export function isPassingFault(error: unknown): boolean {
  const isBusy = error instanceof pg.DatabaseError && /^(25|40|5[3578])/.test(error.code ?? '');
  return isBusy || isDatabaseDown(error);
}
