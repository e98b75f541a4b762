import { withThousands } from '@hecang/domain/number/decimal';
import type { Order, OrderKind, OrderStatus } from '@hecang/domain/order/order.schema';
import { Flex, Tag, Typography, type TableColumnsType, type TagProps } from 'antd';
import type { ReactNode } from 'react';
import { moneyText, orUnknown, timeText, UNKNOWN } from '../ui/format';
import { Caption, Noted } from '../ui/noted';

const KINDS: Record<OrderKind, [buying: string, selling?: string]> = {
  buy: ['买入'],
  redeem: ['卖出'],
  convert: ['转换转入', '转换转出'],
  plan: ['定投'],
  term: ['理财'],
  portfolio: ['组合买入', '组合卖出'],
};

const STATUS_TAGS: Record<OrderStatus, TagProps> = {
  submitted: { color: 'warning', children: '待确认' },
  confirmed: { color: 'processing', children: '已确认' },
  settled: { color: 'success', children: '已完成' },
  failed: { color: 'error', children: '失败' },
  cancelled: { children: '已撤单' },
};

const kindOf = ({ kind, side }: Order): string =>
  (side === 'sell' && KINDS[kind][1]) || KINDS[kind][0];

const unitsText = (units: string | null): string =>
  units ? `${withThousands(units)} 份` : UNKNOWN;

export const orderColumns: TableColumnsType<Order> = [
  {
    title: '订单',
    width: 130,
    render: (_, order) => <Noted note={timeText(order.createdAt)}>{order.id}</Noted>,
  },
  { title: '类型', width: 80, render: (_, order) => kindOf(order) },
  {
    title: '产品',
    render: (_, order) => <Noted note={order.fundCode}>{order.name}</Noted>,
  },
  { title: '金额', dataIndex: 'amount', align: 'right', render: moneyText },
  { title: '份额', dataIndex: 'units', width: 110, align: 'right', render: unitsText },
  { title: '手续费', dataIndex: 'fee', align: 'right', render: moneyText },
  {
    title: '交易日净值',
    width: 96,
    align: 'right',
    render: (_, order) => <Noted note={order.tradeDate}>{orUnknown(order.nav)}</Noted>,
  },
  {
    title: '状态',
    width: '13%',
    align: 'right',
    render: (_, order) => (
      <Noted note={order.reason}>
        <Tag {...STATUS_TAGS[order.status]} />
      </Noted>
    ),
  },
];

export function OrderBrief(order: Order): ReactNode {
  return (
    <div>
      <Flex justify="space-between" gap={8}>
        <Typography.Text strong>
          {kindOf(order)} {order.amount ? moneyText(order.amount) : unitsText(order.units)}
        </Typography.Text>
        <Tag {...STATUS_TAGS[order.status]} />
      </Flex>
      {order.name}
      <Caption>
        订单 {order.id} · {timeText(order.createdAt)}
      </Caption>
      <Caption>{order.reason}</Caption>
    </div>
  );
}
