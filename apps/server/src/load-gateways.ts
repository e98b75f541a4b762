import { pathToFileURL } from 'node:url';
import type { Gateways } from './create-server';

const METHODS: { [Name in keyof Gateways]: (keyof Gateways[Name])[] } = {
  sms: ['send'],
  push: ['send'],
  bank: ['verifyIdentity', 'debit', 'credit', 'lookUp'],
};

/** The operator's ES module, which exports `sms`, `push` and `bank`. */
export async function loadGateways(file: string): Promise<Gateways> {
  const exported = await import(pathToFileURL(file).href);
  const missing = Object.entries(METHODS).flatMap(([name, methods]) =>
    methods
      .filter((method) => typeof exported[name]?.[method] !== 'function')
      .map((method) => `${name}.${method}`),
  );
  if (missing.length > 0) throw new Error(`GATEWAYS_MODULE does not export ${missing.join(', ')}`);
  const { sms, push, bank } = exported as Gateways;
  return { sms, push, bank };
}
