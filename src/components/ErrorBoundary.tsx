import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: () => void;
  onRetry: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  private readonly handleRetry = (): void => {
    this.props.onRetry();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        title="Something went wrong"
        message="Hurdle couldn't show this screen. Everything you saved is still on this phone."
        onRetry={this.handleRetry}
      />
    );
  }
}
