import { cardCheckDigit, idCheckCharacter } from '@hecang/domain/account/identity.rules';
import type { Identity } from '@hecang/domain/account/identity.schema';
import { addDays } from '@hecang/domain/calendar/business-date';

const SURNAMES = '林陈沈顾周许苏叶程陆';
const GIVEN_NAMES = ['知远', '晓禾', '雨桐', '子墨', '一诺', '思齐', '嘉言'];

const cardNumberFrom = (digits: string): string => digits + cardCheckDigit(digits);

/** Cards that the stand-in bank treats badly. It accepts every other valid number. */
export const FAILING_CARDS = {
  failsVerification: cardNumberFrom('622588000000001'),
  declinesDebits: cardNumberFrom('622588000000002'),
  returnsPayouts: cardNumberFrom('622588000000003'),
};

/** An invented adult with valid check digits, different for each serial below 10,000,000. */
export function inventIdentity(serial: number): Identity {
  const birthDate = addDays('1970-01-01', serial % 10_000).replaceAll('-', '');
  const idDigits = `110105${birthDate}${String(Math.floor(serial / 10_000)).padStart(3, '0')}`;
  const padded = String(serial).padStart(8, '0');
  return {
    realName: SURNAMES.charAt(serial % SURNAMES.length) + GIVEN_NAMES[serial % GIVEN_NAMES.length],
    idNumber: idDigits + idCheckCharacter(idDigits),
    cardNumber: cardNumberFrom(`6225881${padded}`),
    bankMobile: `139${padded}`,
  };
}
