export const BOARD_KINDS = ['fund', 'company'] as const;
export type BoardKind = (typeof BOARD_KINDS)[number];

export const boardIdOf = (kind: BoardKind, code: string): string => `${kind}-${code}`;
