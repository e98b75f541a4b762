import { addMonths, type BusinessDate } from '../calendar/business-date';

const ADULT_MONTHS = 18 * 12;

/** GB 11643: the last character of an ID number, from its first 17 digits (ISO 7064 MOD 11-2). */
export function idCheckCharacter(digits: string): string {
  const remainder = [...digits].reduce((total, digit) => ((total + Number(digit)) * 2) % 11, 0);
  return '10X98765432'.charAt(remainder);
}

/** The Luhn digit that follows these digits of a card number. */
export function cardCheckDigit(digits: string): string {
  const total = [...digits].reverse().reduce((running, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 2 : 1);
    return running + (value > 9 ? value - 9 : value);
  }, 0);
  return String((10 - (total % 10)) % 10);
}

export const birthDateOf = (idNumber: string): BusinessDate =>
  `${idNumber.slice(6, 10)}-${idNumber.slice(10, 12)}-${idNumber.slice(12, 14)}`;

export const isAdult = (idNumber: string, today: BusinessDate): boolean =>
  birthDateOf(idNumber) <= addMonths(today, -ADULT_MONTHS);

export const maskIdNumber = (idNumber: string): string =>
  `${idNumber.slice(0, 3)}${'*'.repeat(11)}${idNumber.slice(-4)}`;

/** ID and card numbers are never stored in the clear, even when somebody types one into a text. */
export const maskLongNumbers = (text: string): string =>
  text.replace(
    /\d{15,}X?|\d{4}(?:[ -]\d{4}){3}(?:[ -]\d{1,3})?/gi,
    (number) => `****${number.replace(/[ -]/g, '').slice(-4)}`,
  );
