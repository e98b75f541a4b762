import { runDueNow } from '@hecang/api-client/overview';
import { dateOf } from '@hecang/domain/calendar/business-date';
import { dayText } from '@hecang/domain/calendar/date-text';
import type { DayRunState, Overview } from '@hecang/domain/staff/overview.schema';
import { Badge, Card, Flex, Typography, type BadgeProps } from 'antd';
import type { ReactNode } from 'react';
import { ActionButton } from '../ui/action-button';
import { timeText } from '../ui/format';
import { stepText } from './glossary';

const RUN_NAMES = { morning: '早间清算', close: '收盘处理' };

function badgeOf({ startedAt, finishedAt, failedStep }: DayRunState): BadgeProps {
  if (failedStep) return { status: 'error', text: `在“${stepText(failedStep)}”时中断` };
  if (finishedAt) return { status: 'success', text: `${timeText(finishedAt)} 完成` };
  return startedAt
    ? { status: 'processing', text: '进行中' }
    : { status: 'warning', text: '尚未开始' };
}

export function DayRunsCard({ now, runs }: Pick<Overview, 'now' | 'runs'>): ReactNode {
  const extra = runs.some((run) => run.failedStep || !run.startedAt) && (
    <ActionButton type="primary" done="批处理已完成" action={() => runDueNow({ timeout: 0 })}>
      立即执行
    </ActionButton>
  );
  return (
    <Card title="每日批处理" extra={extra}>
      <Flex vertical gap={12}>
        <Typography.Text type="secondary">
          业务时间 {timeText(now)}
          {runs.length === 0 && '，还没有执行过'}
        </Typography.Text>
        {runs.map((run) => (
          <Flex key={run.kind + run.date} wrap justify="space-between">
            <span>
              {dayText(run.date, dateOf(now))}
              {RUN_NAMES[run.kind]}
            </span>
            <Badge {...badgeOf(run)} />
          </Flex>
        ))}
      </Flex>
    </Card>
  );
}
