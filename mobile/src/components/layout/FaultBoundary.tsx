import { Component, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { LoadFailure } from '../ui/LoadFailure';
import { Screen } from './Screen';

function Fault({ error, onReset }: { error: unknown; onReset: () => void }): ReactElement {
  const online = useOnline();
  // After a new release a screen's old file is gone, so the web starts afresh.
  const reload = (): void => void (online && window.location.reload());
  return (
    <Screen title="">
      <LoadFailure error={online ? error : null} onRetry={Platform.OS === 'web' ? reload : onReset} />
    </Screen>
  );
}

/** Catches a screen that crashed, or whose code could not be downloaded. */
export class FaultBoundary extends Component<{ children: ReactNode }, { error?: unknown }> {
  state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    return error ? (
      <Fault error={error} onReset={() => this.setState({ error: undefined })} />
    ) : (
      this.props.children
    );
  }
}
