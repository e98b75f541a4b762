import type { BoardPost } from '@hecang/domain/community/post.schema';
import { Investor } from '../../sandbox/investor';
import { StaffMember } from '../../sandbox/staff-member';
import { inventIdentity } from '../../stand-ins/identities';
import { COMPANY_THREADS, officerOf, SPEAKING_COMPANIES } from '../community/company-threads';
import { FUND_THREADS } from '../community/fund-threads';
import type { DemoThread } from '../community/script';
import { atLast, type Demo, type DemoStep } from '../demo-step';
import { Dice, nth } from '../dice';
import { THEMES } from '../market/themes';

const FIRST_AUTHOR_SERIAL = 9_914_000;
const COMPANIES_PER_THEME_WHEN_SMALL = 3;
const MINUTE_MS = 60_000;

const THREADS = [...FUND_THREADS, ...COMPANY_THREADS].sort((a, b) => b.minutesAgo - a.minutesAgo);
const NICKNAMES = [...new Set(THREADS.flatMap(({ lines }) => lines.map(([by]) => by)))];

const mobileOf = (nickname: string): string =>
  inventIdentity(FIRST_AUTHOR_SERIAL + NICKNAMES.indexOf(nickname)).bankMobile;

async function gatherAuthors({ sandbox }: Demo): Promise<Investor[]> {
  const authors = [];
  for (const nickname of NICKNAMES) {
    const author = await Investor.signIn(sandbox, mobileOf(nickname));
    await author.put('/me/nickname', { nickname });
    authors.push(author);
  }
  return authors;
}

async function listCompanies({ sandbox, size }: Demo): Promise<void> {
  const moderator = await StaffMember.signIn(sandbox, 'moderator');
  const perTheme = size === 'small' ? COMPANIES_PER_THEME_WHEN_SMALL : undefined;
  for (const theme of Object.values(THEMES).reverse()) {
    for (const stock of theme.stocks.slice(0, perTheme).reverse()) {
      const profile = `${stock.name}是${theme.name}板块的上市公司。经营情况请以公司公告为准。`;
      await moderator.post('/staff/listed-companies', { ...stock, profile });
    }
  }
  for (const company of SPEAKING_COMPANIES) {
    await moderator.post(`/staff/listed-companies/${company.code}/accounts`, {
      mobile: mobileOf(officerOf(company)),
      reason: '已核验营业执照和董事会秘书授权书',
    });
  }
}

async function playThread(
  { sandbox, newInvestor }: Demo,
  authors: Investor[],
  thread: DemoThread,
): Promise<void> {
  const dice = new Dice(thread.minutesAgo);
  const ids: string[] = [];
  for (const [by, text, to = 0] of thread.lines) {
    const author = nth(authors, NICKNAMES.indexOf(by));
    const draft = { text, replyTo: ids[to] };
    const { id } = await author.post<BoardPost>(`/boards/${thread.boardId}/posts`, draft);
    const likes = ids.length === 0 ? thread.likes : dice.whole(0, thread.likes / 3);
    for (const fan of dice.some(authors, likes)) await fan.put(`/posts/${id}/like`);
    ids.push(id);
    sandbox.clock.set(new Date(sandbox.clock.now().getTime() + dice.whole(4, 20) * MINUTE_MS));
  }
  for (let made = 0; made < (thread.reports?.count ?? 0); made++) {
    await (await newInvestor()).post(`/posts/${ids[0]}/reports`, thread.reports);
  }
}

export const communitySteps: DemoStep[] = [
  // Posts need no day run, so the clock is simply set back to each one's hour.
  atLast(async (demo) => {
    const { clock } = demo.sandbox;
    const now = clock.now();
    const authors = await gatherAuthors(demo);
    await listCompanies(demo);
    for (const thread of THREADS) {
      clock.set(new Date(now.getTime() - thread.minutesAgo * MINUTE_MS));
      await playThread(demo, authors, thread);
    }
    clock.set(now);
    for (const author of authors) await author.post('/auth/sign-out');
  }),
];
