import { addDays, dateOf, instantAt } from '@hecang/domain/calendar/business-date';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { Calendar } from '@hecang/server/calendar/calendar';
import { Investor } from '../sandbox/investor';
import type { Sandbox } from '../sandbox/sandbox';
import { travel } from '../sandbox/travel';
import type { DemoSize } from '../server/dev-state.queries';
import { inventIdentity } from '../stand-ins/identities';
import { TEST_LOGINS } from '../test-logins';
import type { Demo, DemoStep } from './demo-step';
import { STORY } from './story';

/** Far above the serials that tests use. */
const FIRST_EXTRA_SERIAL = 9_913_000;

/** The time of day follows from the date, so that histories do not read 10:00 all the way down. */
function instantOf({ daysAgo }: DemoStep, now: Date, calendar: TradingCalendar): Date {
  if (daysAgo === 0) return now;
  const date = calendar.onOrBefore(addDays(dateOf(now), -daysAgo));
  const seconds = (Number(date.replaceAll('-', '')) * 7_919) % 18_000;
  return new Date(instantAt(date, '09:35').getTime() + seconds * 1_000);
}

/** Sets the clock back, and takes every step in date order until it shows its present time again. */
export async function replayStory(sandbox: Sandbox, size: DemoSize): Promise<void> {
  const now = sandbox.clock.now();
  const { trading } = sandbox.app.get(Calendar);
  const steps = STORY.flat()
    .sort((a, b) => b.daysAgo - a.daysAgo)
    .map((step) => ({ ...step, at: instantOf(step, now, trading) }));
  sandbox.clock.set(steps[0]?.at ?? now);

  const people: Investor[] = [];
  const demo = await gatherCast(sandbox, size, people);
  for (const { at, take } of steps) {
    await travel(sandbox, at, { horizon: now });
    await take(demo);
  }
  await travel(sandbox, now);
  for (const person of people) await person.post('/auth/sign-out');
}

async function gatherCast(sandbox: Sandbox, size: DemoSize, people: Investor[]): Promise<Demo> {
  const signIn = async (mobile: string): Promise<Investor> => {
    const person = await Investor.signIn(sandbox, mobile);
    people.push(person);
    return person;
  };
  let serial = FIRST_EXTRA_SERIAL;
  const newInvestor: Demo['newInvestor'] = async (riskLevel = 'R4') => {
    const identity = inventIdentity(serial++);
    const investor = await signIn(identity.bankMobile);
    await investor.openAccount(identity, riskLevel);
    return investor;
  };
  const logins: Record<string, Investor> = {};
  for (const [name, { mobile }] of Object.entries(TEST_LOGINS)) logins[name] = await signIn(mobile);
  return { ...logins, sandbox, size, newInvestor } as Demo;
}
