import { violatesUnique } from '../platform/database/database-errors';
import { Refusal } from '../platform/http/refusal';

const NAME_INDEXES = ['institutions_name', 'portfolios_name'];

/** For the `catch` of a save. */
export function refuseTakenName(error: unknown): never {
  if (!NAME_INDEXES.some((index) => violatesUnique(error, index))) throw error;
  const message = '该名称已被使用';
  throw new Refusal('NAME_TAKEN', message, 409, { fields: [{ path: 'name', message }] });
}
