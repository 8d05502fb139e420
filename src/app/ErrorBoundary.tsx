import { Component, type ReactNode } from 'react';

import { FatalErrorScreen } from '../screens/errors/FatalErrorScreen';
import type { Logger } from '../shared/platform/PlatformServices';

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.logger.logError('render', error);
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <FatalErrorScreen kind="crash" onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
