import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import TimelineList from 'react-native-timeline-flatlist';
import { useColors } from '../theme/use-colors';
import { Caption } from './Caption';
import { Card } from './Card';
import { Text } from './Text';

export interface TimelineStep {
  title: string;
  hint?: string;
  done: boolean;
}

/** The line is the event's left border, and runs from one dot's centre to the next. */
const styles = StyleSheet.create({
  natural: { flexGrow: 0, flexShrink: 0, flexBasis: 'auto' },
  event: { marginLeft: 6, paddingLeft: 18 },
  detail: { paddingTop: 0, paddingBottom: 0 },
});

const renderDot = ({ done }: TimelineStep): ReactNode => (
  <View
    className={`absolute -top-[7px] left-0 h-[14px] w-[14px] rounded-full ${done ? 'bg-primary' : 'border-2 border-muted bg-card'}`}
  />
);

const renderStep = ({ title, hint, done }: TimelineStep): ReactNode => (
  <View className="-top-[11px] pb-4">
    <Text tone={done ? 'ink' : 'secondary'}>{title}</Text>
    {hint !== undefined && <Caption>{hint}</Caption>}
  </View>
);

/** A card of what has happened to some money, and what comes next. */
export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  const { primary, rule } = useColors();
  const rows = steps.map((step, index) => ({
    ...step,
    lineColor: steps[index + 1]?.done ? primary : rule,
  }));
  return (
    <Card>
      <View className="-mb-[27px] mt-[11px]">
        <TimelineList
          data={rows}
          isUsingFlatlist={false}
          showTime={false}
          renderCircle={renderDot}
          renderDetail={renderStep}
          style={styles.natural}
          rowContainerStyle={styles.natural}
          eventContainerStyle={styles.event}
          eventDetailStyle={styles.detail}
        />
      </View>
    </Card>
  );
}
