import { getListAlertsQueryKey, useSetAlerts } from '@hecang/api-client/alert';
import { alertFault, isAmong, watchesNav, type Reading } from '@hecang/domain/alert/alert.rules';
import { ALERT_KINDS, type AlertKind, type AlertSetting } from '@hecang/domain/alert/alert.schema';
import { percentOf } from '@hecang/domain/market-import/fund-settings.rules';
import { fractionOf } from '@hecang/domain/number/decimal';
import { typedDecimal } from '@hecang/domain/number/decimal.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { queryClient } from '../core/api/query-client';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { toast } from '../ui/Toast';

type ByKind<Value> = Record<AlertKind, Value>;

export interface AlertFacts {
  code: string;
  saved: readonly AlertSetting[];
  reading: Reading;
}

export interface AlertForm {
  control: Control<ByKind<string>, unknown, ByKind<AlertSetting[]>>;
  error: unknown;
  busy: boolean;
  clear: () => void;
  submit: () => void;
}

const byKind = <Value>(valueOf: (kind: AlertKind) => Value): ByKind<Value> =>
  Object.fromEntries(ALERT_KINDS.map((kind) => [kind, valueOf(kind)])) as ByKind<Value>;

function typedText(saved: readonly AlertSetting[], kind: AlertKind): string {
  const threshold = saved.find((alert) => alert.kind === kind)?.threshold ?? '';
  return threshold && !watchesNav(kind) ? percentOf(threshold) : threshold;
}

/** A blank field is no alert. Moves and returns are typed in percent. */
function fieldSchema(
  { saved, reading }: AlertFacts,
  kind: AlertKind,
): z.ZodType<AlertSetting[], string> {
  const figure = typedDecimal(t('alert:form.noun'), watchesNav(kind) ? 4 : 2);
  return z.string().transform((typed, context) => {
    if (typed.trim() === '') return [];
    const { data = '0', error } = figure.safeParse(typed);
    const alert = { kind, threshold: watchesNav(kind) ? data : fractionOf(data) };
    const fault =
      error?.issues[0]?.message ?? (isAmong(saved, alert) ? null : alertFault(alert, reading));
    if (fault) context.addIssue(fault);
    return [alert];
  });
}

export function useAlertForm(facts: AlertFacts): AlertForm {
  const { goBack } = useAppNavigation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object(byKind((kind) => fieldSchema(facts, kind)))),
    values: byKind((kind) => typedText(facts.saved, kind)),
  });
  const save = useSetAlerts({
    mutation: {
      onSuccess: (list, { data }) => {
        queryClient.setQueryData(getListAlertsQueryKey(), list);
        toast(t(data.alerts.length > 0 ? 'alert:form.saved' : 'alert:form.removed'));
        goBack();
      },
    },
  });
  const submit = handleSubmit((fields) =>
    save.mutate({ code: facts.code, data: { alerts: Object.values(fields).flat() } }),
  );
  const clear = (): void => reset(byKind(() => ''));
  return { control, error: save.error, busy: save.isPending, clear, submit: () => void submit() };
}
