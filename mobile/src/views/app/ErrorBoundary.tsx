import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { CrashView } from '~/views/app/CrashView';

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;

type ErrorBoundaryState = { hasError: boolean };

/** A restart mounts `children` anew. The store is above this boundary, so uploads continue. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <CrashView onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
