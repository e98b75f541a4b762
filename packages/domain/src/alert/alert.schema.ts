import { z } from 'zod';
import { dateSchema } from '../calendar/calendar.schema';
import { fundCodeSchema } from '../fund/fund-terms.schema';
import { decimalSchema, typedDecimal, unitsSchema } from '../number/decimal.schema';

export const ALERT_KINDS = ['navAbove', 'navBelow', 'dayRise', 'dayFall', 'targetReturn'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const MAX_ALERTED_FUNDS = 100;

const kindSchema = z.enum(ALERT_KINDS, '提醒类型不正确');

/** A threshold is a NAV, or a positive fraction. */
export const alertSettingsSchema = z.object({
  alerts: z
    .array(z.object({ kind: kindSchema, threshold: typedDecimal('提醒值', 4) }))
    .max(ALERT_KINDS.length, '每类提醒只能设置一个')
    .refine(
      (all) => new Set(all.map(({ kind }) => kind)).size === all.length,
      '每类提醒只能设置一个',
    ),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;
export type AlertSetting = AlertSettings['alerts'][number];

const alertSchema = z.object({
  kind: kindSchema,
  threshold: decimalSchema,
  /** The date of the NAV that last set it off. */
  firedOn: dateSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertedFundSchema = z
  .object({
    code: z.string(),
    name: z.string(),
    nav: decimalSchema.nullable(),
    alerts: z.array(alertSchema),
  })
  .meta({ id: 'AlertedFund' });
export type AlertedFund = z.infer<typeof alertedFundSchema>;

/** A sale or a conversion that waits for a lower fee, as its form was filled in. */
export const reminderRequestSchema = z.object({
  tradeDate: dateSchema,
  units: unitsSchema,
  destination: z.enum(['cash', 'bank', 'fund'], '请选择卖出去向'),
  targetFundCode: fundCodeSchema.nullish(),
});
export type ReminderRequest = z.infer<typeof reminderRequestSchema>;

export const saleReminderSchema = reminderRequestSchema
  .extend({ fundCode: z.string(), fundName: z.string(), units: decimalSchema })
  .meta({ id: 'SaleReminder' });
export type SaleReminder = z.infer<typeof saleReminderSchema>;
