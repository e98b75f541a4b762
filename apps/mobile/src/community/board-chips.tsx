import type { Board } from '@hecang/domain/community/board.schema';
import Building from 'lucide-react-native/icons/building';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Chip } from '../ui/Chip';

export const BOARD_ICONS = { fund: ChartLine, company: Building };

export function BoardChips({ boards }: { boards: readonly Board[] }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2">
      {boards.map(({ id, kind, name }) => (
        <Chip
          key={id}
          on="card"
          icon={BOARD_ICONS[kind]}
          label={name}
          onPress={() => navigation.push('Board', { id })}
        />
      ))}
    </ScrollView>
  );
}
