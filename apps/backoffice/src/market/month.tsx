import { removeClosure } from '@hecang/api-client/closure';
import {
  addDays,
  addMonths,
  daysBetween,
  weekdayOf,
  type BusinessDate,
} from '@hecang/domain/calendar/business-date';
import type { Closure } from '@hecang/domain/calendar/calendar.schema';
import { dayText } from '@hecang/domain/calendar/date-text';
import { Flex, theme, Typography } from 'antd';
import type { ReactNode } from 'react';
import { ActionButton } from '../ui/action-button';

const WEEK = {
  display: 'grid',
  gridTemplateColumns: 'repeat(7, 1fr)',
  gap: 2,
  textAlign: 'center',
} as const;

function Day({
  date,
  today,
  closure,
}: {
  date: BusinessDate;
  today: BusinessDate;
  closure?: Closure;
}): ReactNode {
  const { token } = theme.useToken();
  const day = Number(date.slice(8));
  const style = {
    gridColumn: weekdayOf(date),
    height: token.controlHeight - 4,
    alignContent: 'center',
    padding: 0,
    borderRadius: token.borderRadiusSM,
    ...(weekdayOf(date) > 5 && {
      color: token.colorTextDescription,
      background: token.colorFillQuaternary,
    }),
    ...(closure && { color: token.colorTextLightSolid, background: token.colorPrimary }),
    ...(date === today && { outline: `1px solid ${token.colorText}`, fontWeight: 600 }),
  };
  const title = closure && `${dayText(date)}${closure.name}休市`;
  if (!closure || date <= today) {
    return (
      <time dateTime={date} title={title} style={style}>
        {day}
      </time>
    );
  }
  return (
    <ActionButton
      type="text"
      title={title}
      aria-label={title}
      style={style}
      confirm={`将${dayText(date)}恢复为交易日？`}
      done="已恢复为交易日"
      action={() => removeClosure(date)}
    >
      {day}
    </ActionButton>
  );
}

interface Props {
  /** `2026-03` */
  month: string;
  today: BusinessDate;
  closures: Closure[];
}

export function Month({ month, today, closures }: Props): ReactNode {
  const first = `${month}-01`;
  const length = daysBetween(first, addMonths(first, 1));
  const dates = Array.from({ length }, (_, index) => addDays(first, index));
  const holidays = [...new Set(closures.map(({ name }) => name))].join('、');
  return (
    <Flex vertical gap={6}>
      <Flex align="baseline" gap={8} style={{ paddingInline: 8, whiteSpace: 'nowrap' }}>
        <Typography.Text strong style={{ fontSize: 16 }}>
          {Number(month.slice(5))} 月
        </Typography.Text>
        <Typography.Text type="secondary" ellipsis={{ tooltip: true }}>
          {holidays}
        </Typography.Text>
      </Flex>
      <div style={WEEK}>
        {[...'一二三四五六日'].map((weekday) => (
          <Typography.Text key={weekday} type="secondary" style={{ fontSize: 12 }}>
            {weekday}
          </Typography.Text>
        ))}
        {dates.map((date) => (
          <Day
            key={date}
            date={date}
            today={today}
            closure={closures.find((closure) => closure.date === date)}
          />
        ))}
      </div>
    </Flex>
  );
}
