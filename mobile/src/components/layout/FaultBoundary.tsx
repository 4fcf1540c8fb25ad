import { Component, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from './Screen';

/** Catches a screen that crashed, or whose code could not be downloaded. */
export class FaultBoundary extends Component<{ children: ReactNode }, { error?: unknown }> {
  state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    // React remembers a failed download, and after a new release the old file is gone, so the web starts afresh.
    const retry = (): void =>
      Platform.OS === 'web' ? window.location.reload() : this.setState({ error: undefined });
    return (
      <Screen title="">
        <ErrorState error={this.state.error} onRetry={retry} />
      </Screen>
    );
  }
}
