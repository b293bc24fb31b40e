import { Component, type PropsWithChildren } from 'react';
import { ErrorState } from '@/components/ui/QueryState';

/** Replaces a subtree that threw while rendering with a retry message. */
export class ErrorBoundary extends Component<PropsWithChildren<{ onRetry?(): void }>, { error?: unknown }> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  private handleRetry = () => {
    this.props.onRetry?.();
    this.setState({ error: undefined });
  };

  override render() {
    const { error } = this.state;
    return error ? <ErrorState error={error} onRetry={this.handleRetry} /> : this.props.children;
  }
}
