import { BeyondCalendarError } from '@hecang/domain/calendar/trading-calendar';
import { t } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { queryClient } from '../api/query-client';
import { openTab } from './use-app-navigation';

interface State {
  error: unknown;
}

/** Keeps one screen's crash from taking the app with it. */
export class CrashBoundary extends Component<PropsWithChildren, State> {
  override state: State = { error: null };

  static getDerivedStateFromError(error: unknown): State {
    return { error };
  }

  private readonly startOver = (): void => {
    // Stored data could be the cause, and would crash the screen again.
    void queryClient.resetQueries();
    openTab('Home');
    this.setState({ error: null });
  };

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Screen title={t('appName')}>
        <EmptyState
          icon={TriangleAlert}
          title={error instanceof BeyondCalendarError ? error.message : t('failure.crashed')}
          hint={t('failure.crashedHint')}
          action={{ label: t('goHome'), onPress: this.startOver }}
        />
      </Screen>
    );
  }
}
