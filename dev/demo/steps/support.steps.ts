import { STAFF_ROLES } from '@hecang/domain/staff/role.rules';
import { StaffMember } from '../../sandbox/staff-member';
import { atFirst, atLast, daysAgo, type DemoStep } from '../demo-step';

const WAITING_QUESTIONS = [
  '我的银行卡下个月到期换卡，卡号会变，已经买的基金受影响吗？',
  '想给孩子存教育金，打算放五年以上，定投和一次性买入有什么区别？',
];

export const supportSteps: DemoStep[] = [
  atFirst(async ({ sandbox }) => {
    for (const role of STAFF_ROLES) await StaffMember.signIn(sandbox, role);
  }),
  daysAgo(12, async ({ seasoned, sandbox }) => {
    const agent = await StaffMember.signIn(sandbox, 'agent');
    const chat = `/staff/chats/${seasoned.id}`;
    await seasoned.post('/support/agent');
    await seasoned.post('/support/messages', { text: '周五下午四点转入活钱仓，周末有收益吗？' });
    await agent.post(`${chat}/take`);
    await agent.post(`${chat}/messages`, {
      text: '您好，周五 15:00 后转入算作下周一的申请，下周二开始有收益。想享受周末收益，请在周四 15:00 前转入。',
    });
    await seasoned.get('/support/messages');
    await agent.post(`${chat}/close`);
  }),
  atLast(async ({ sandbox }) => {
    const operator = await StaffMember.signIn(sandbox, 'operations');
    await operator.post('/staff/overview/reconciliation');
  }),
  atLast(async ({ newInvestor }) => {
    for (const text of WAITING_QUESTIONS) {
      const investor = await newInvestor();
      await investor.post('/support/agent');
      await investor.post('/support/messages', { text });
    }
  }),
];
