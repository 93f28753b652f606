import { Component, type ReactNode } from 'react';
import { RenderErrorScreen } from '../screens/RenderErrorScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Retrying remounts the children. Nothing is removed from storage. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return (
        <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}
