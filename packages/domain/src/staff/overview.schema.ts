import { z } from 'zod';
import { dateSchema, instantSchema } from '../calendar/calendar.schema';
import { decimalSchema } from '../number/decimal.schema';

export const workQueueSchema = z
  .object({
    title: z.string(),
    count: z.number(),
    /** The back-office page that clears it. */
    page: z.string(),
  })
  .meta({ id: 'WorkQueue' });
export type WorkQueue = z.infer<typeof workQueueSchema>;

const reconciliationSchema = z
  .object({
    ranAt: instantSchema,
    differenceCount: z.number(),
    differences: z.array(
      z.object({
        userId: z.string(),
        subject: z.string(),
        stored: decimalSchema,
        recomputed: decimalSchema,
      }),
    ),
  })
  .meta({ id: 'Reconciliation' });
export type Reconciliation = z.infer<typeof reconciliationSchema>;

const dayRunStateSchema = z.object({
  kind: z.enum(['morning', 'close']),
  date: dateSchema,
  /** Null for a run that is due and has not begun. */
  startedAt: instantSchema.nullable(),
  finishedAt: instantSchema.nullable(),
  failedStep: z.string().nullable(),
});
export type DayRunState = z.infer<typeof dayRunStateSchema>;

const awaitedNavSchema = z.object({
  fundCode: z.string(),
  fundName: z.string(),
  date: dateSchema,
  /** It has arrived, and waits for a person to accept it. */
  flagged: z.boolean(),
  orderCount: z.number(),
});
export type AwaitedNav = z.infer<typeof awaitedNavSchema>;

const awaitedIncomeSchema = z.object({
  fundCode: z.string(),
  /** Null when the cash account's fund has not been imported. */
  fundName: z.string().nullable(),
  date: dateSchema,
  investorCount: z.number(),
});
export type AwaitedIncome = z.infer<typeof awaitedIncomeSchema>;

export const overviewSchema = z
  .object({
    now: instantSchema,
    runs: z.array(dayRunStateSchema),
    awaitedNavs: z.array(awaitedNavSchema),
    awaitedIncomes: z.array(awaitedIncomeSchema),
    reconciliation: reconciliationSchema.nullable(),
    /** The calendar's last day, once it is near. */
    calendarEndsOn: dateSchema.nullable(),
  })
  .meta({ id: 'OperationsOverview' });
export type Overview = z.infer<typeof overviewSchema>;

export const unknownTransferSchema = z
  .object({
    id: z.string(),
    reference: z.string(),
    userId: z.string(),
    direction: z.enum(['debit', 'credit']),
    amount: decimalSchema,
    attempts: z.number(),
    createdAt: instantSchema,
  })
  .meta({ id: 'UnknownTransfer' });
export type UnknownTransfer = z.infer<typeof unknownTransferSchema>;

export const overpaymentSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    orderId: z.string(),
    fundCode: z.string(),
    fundName: z.string(),
    splitDate: dateSchema,
    units: decimalSchema,
    /** At the NAV of the sale, before its fee. */
    amount: decimalSchema,
  })
  .meta({ id: 'Overpayment' });
export type Overpayment = z.infer<typeof overpaymentSchema>;
