export interface Line {
  /** As an editor or a spreadsheet shows it, from 1. */
  number: number;
  cells: string[];
}

/** A few thousand consecutive lines. */
export interface Lines {
  /** The worksheet's name. CSV has none. */
  sheet?: string;
  lines: Line[];
}

/** How far down a header may be, under titles and empty rows. */
export const HEADER_WITHIN_LINES = 50;
