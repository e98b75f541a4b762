import type { Decimal } from '@hecang/domain/number/decimal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { grouped } from '../format/typed-amount';

export interface QuantityField {
  /** For `AmountField`. */
  binding: { control: Control<{ quantity: string }>; name: 'quantity'; fault?: string };
  /** Absent until what was typed is acceptable. */
  value?: Decimal;
  /** Absent while nothing is typed. */
  fault?: string;
}

/** The amount or the units of an order, checked as they are typed. */
export function useQuantityField(
  typedAs: z.ZodType<Decimal, string>,
  faultOf: (value: Decimal) => string | null,
  initial = '',
): QuantityField {
  const quantity = typedAs.superRefine((value, context) => {
    const fault = faultOf(value);
    if (fault) context.addIssue(fault);
  });
  const { control } = useForm({
    resolver: zodResolver(z.object({ quantity })),
    defaultValues: { quantity: grouped(initial) },
    mode: 'onChange',
  });
  const typed = useWatch({ control, name: 'quantity' });
  const { data, error } = quantity.safeParse(typed);
  const fault = typed === '' ? undefined : error?.issues[0]?.message;
  return { binding: { control, name: 'quantity', fault }, value: data, fault };
}
