import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from './Caption';
import { Tag } from './Tag';
import { Text, type TextProps } from './Text';

const CLASS_LETTER = /[^A-Z]([A-Z])$/;

/** One line. A name that is cut short keeps its A or C, which tells share classes apart. */
export function FundName({ name, ...look }: TextProps & { name: string }): ReactNode {
  const letter = CLASS_LETTER.exec(name)?.[1];
  return (
    <View aria-label={name} className="shrink flex-row">
      <Text numberOfLines={1} className="shrink" {...look}>
        {letter ? name.slice(0, -1) : name}
      </Text>
      {letter !== undefined && <Text {...look}>{letter}</Text>}
    </View>
  );
}

type FundTitleProps = PropsWithChildren<{
  fund: Pick<FundTerms, 'code' | 'name' | 'type' | 'riskLevel'>;
  /** Takes the place of the type and the risk level. */
  tags?: ReactNode;
}>;

export function FundCodeLine({ fund, tags, children }: FundTitleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="shrink grow flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
      <Caption>{fund.code}</Caption>
      {tags ?? (
        <>
          <Tag label={t(`fundType.${fund.type}`)} />
          <Tag label={fund.riskLevel} />
        </>
      )}
      {children}
    </View>
  );
}

/** A fund's name over its code, type and risk level. Children are further tags. */
export function FundTitle(props: FundTitleProps): ReactNode {
  return (
    <View className="shrink grow gap-0.5">
      <FundName name={props.fund.name} />
      <FundCodeLine {...props} />
    </View>
  );
}
