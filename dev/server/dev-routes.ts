import { codeRequestSchema } from '@hecang/domain/auth/auth.schema';
import { instantAt } from '@hecang/domain/calendar/business-date';
import { Calendar } from '@hecang/server/calendar/calendar';
import { wholePage } from '@hecang/server/platform/database/page';
import { createValidationPipe } from '@hecang/server/platform/http/validation.pipe';
import { z } from 'zod';
import { Investor } from '../sandbox/investor';
import type { Sandbox } from '../sandbox/sandbox';
import { addStaffSignInRoutes } from '../sandbox/staff-member';
import { BANK_MODES } from '../stand-ins/stand-in-bank';
import type { Timekeeper } from './timekeeper';

/** Estimates are live by then, and the cut-off is hours away. */
export const MID_MORNING = '10:00';

const smsQuery = z.object({ mobile: z.string().optional() });
const pushQuery = z.object({ token: z.string().optional() });
const bankBody = z.object({ mode: z.enum(BANK_MODES) });
const clockBody = z.object({
  now: z.iso.datetime({ offset: true, error: '时间须带时区，如 2026-03-02T10:00:00+08:00' }),
});

export function addDevRoutes(sandbox: Sandbox, timekeeper: Timekeeper, officeUrl?: string): void {
  const { app, clock, sms, push, bank } = sandbox;
  const routes = app.getHttpAdapter().getInstance();
  const validation = createValidationPipe();
  const read = <Input>(schema: z.ZodType<Input>, input: unknown): Promise<Input> =>
    validation.transform(input as Input, { type: 'body', schema });
  const state = (): object => ({ now: clock.now(), officeUrl: officeUrl ?? null });

  addStaffSignInRoutes(sandbox);

  routes.get('/dev/state', async () => state());

  routes.get('/dev/sms', async ({ query }) =>
    wholePage(sms.inbox((await read(smsQuery, query)).mobile)),
  );

  routes.get('/dev/pushes', async ({ query }) => {
    const { token } = await read(pushQuery, query);
    return wholePage(push.sent.filter((sent) => !token || sent.pushToken === token).reverse());
  });

  routes.post('/dev/sign-in', async ({ body }) => {
    const { mobile } = await read(codeRequestSchema, body);
    return (await Investor.signIn(sandbox, mobile)).session;
  });

  routes.post('/dev/bank', async ({ body }) => {
    bank.mode = (await read(bankBody, body)).mode;
    return { mode: bank.mode };
  });

  routes.post('/dev/clock', async ({ body }) => {
    const { now } = await read(clockBody, body);
    await timekeeper.jump(() => new Date(now));
    return state();
  });

  routes.post('/dev/next-trading-day', async () => {
    const calendar = app.get(Calendar);
    await timekeeper.jump(() =>
      instantAt(calendar.trading.addTradingDays(calendar.today(), 1), MID_MORNING),
    );
    return state();
  });
}
