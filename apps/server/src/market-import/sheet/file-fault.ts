/** What is wrong with a file, in the operator's words, and where. */
export class FileFault extends Error {
  constructor(
    reason: string,
    readonly place = '',
  ) {
    super(reason);
  }
}

/** The operator can mend this one by saying which fund the file is about. */
export class FundCodeFault extends FileFault {}

const QUOTED_LENGTH = 40;

export const quoted = (text: string): string =>
  `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;
