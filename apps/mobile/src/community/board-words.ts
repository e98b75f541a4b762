import type { Board } from '@hecang/domain/community/board.schema';
import { withThousands } from '@hecang/domain/number/decimal';
import { t } from 'i18next';

/** `基金 901204` */
export const subjectText = ({ kind, code }: Board): string =>
  `${t(`board.kind.${kind}`, { ns: 'community' })} ${code}`;

export const postCountText = ({ postCount }: Board): string =>
  t('board.count', { ns: 'community', number: withThousands(postCount, 0) });
