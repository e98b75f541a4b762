import type { Problem } from '@hecang/domain/api/problem.schema';

/** A request that we decline. The message is the Chinese reason that the apps show. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    reason: string,
    readonly status = 422,
    readonly extras: Pick<Problem, 'fields' | 'retryAfterSeconds'> = {},
  ) {
    super(reason);
  }
}

/** Also for what belongs to somebody else, so that a reply never confirms that it exists. */
export function orNotFound<Value>(value: Value | undefined, noun: string): Value {
  if (value === undefined) throw new Refusal('NOT_FOUND', `未找到该${noun}`, 404);
  return value;
}

/** For the rules that a form shares, which answer with a reason or null. */
export function refuseFault(code: string, fault: string | null): void {
  if (fault !== null) throw new Refusal(code, fault);
}
