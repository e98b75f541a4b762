import { addHoliday, useGetClosureTable } from '@hecang/api-client/closure';
import { addDays } from '@hecang/domain/calendar/business-date';
import { holidaySchema, type ClosureTable } from '@hecang/domain/market-import/holiday.schema';
import { Card, Flex, Form, Input, Select, Typography } from 'antd';
import { useState, type ReactNode } from 'react';
import { FormModal } from '../ui/form-modal';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { Month } from './month';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));
const GRID = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fill, minmax(230px, 1fr))',
  gap: '16px 40px',
};

function AddHoliday({ today }: { today: string }): ReactNode {
  const dateInput = <Input type="date" min={addDays(today, 1)} />;
  return (
    <FormModal
      label="添加休市"
      button={{ type: 'primary' }}
      schema={holidaySchema}
      onSubmit={(holiday) => addHoliday(holiday)}
    >
      <Form.Item name="name" label="名称">
        <Input placeholder="如 春节" />
      </Form.Item>
      <div className="halves">
        <Form.Item name={['days', 'first']} label="第一天">
          {dateInput}
        </Form.Item>
        <Form.Item name={['days', 'last']} label="最后一天" extra="其中的周末会自动略过。">
          {dateInput}
        </Form.Item>
      </div>
    </FormModal>
  );
}

function Year({ today, lastKnownDate, closures }: ClosureTable): ReactNode {
  const [year, setYear] = useState(today.slice(0, 4));
  const years = [...new Set(closures.map(({ date }) => date.slice(0, 4)))].reverse();
  const options = years.map((value) => ({ value, label: `${value} 年` }));
  return (
    <Card>
      <Flex wrap align="center" gap="8px 16px" style={{ marginBottom: 16 }}>
        <Select aria-label="年份" value={year} options={options} onChange={setYear} />
        <Typography.Text type="secondary">
          日历已排到 {lastKnownDate}。蓝色为休市日，点击未到的可恢复为交易日。
        </Typography.Text>
      </Flex>
      <div style={GRID}>
        {MONTHS.map((month) => `${year}-${month}`).map((month) => (
          <Month
            key={month}
            month={month}
            today={today}
            closures={closures.filter(({ date }) => date.startsWith(month))}
          />
        ))}
      </div>
    </Card>
  );
}

export default function CalendarPage(): ReactNode {
  const table = useGetClosureTable();
  return (
    <Page
      title="交易日历"
      hint="周末和休市日不交易。某一年只要有一个休市日，就视为全年已排定，所以新一年的安排请一次录完。"
      actions={table.data && <AddHoliday today={table.data.today} />}
    >
      <Loaded framed query={table}>
        {(data) => <Year {...data} />}
      </Loaded>
    </Page>
  );
}
