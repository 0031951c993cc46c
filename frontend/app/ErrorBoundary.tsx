import { Component, type ReactNode } from 'react';

interface Props {
  onError: (error: unknown) => void;
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** React has no hook for error boundaries, hence the class. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    const { renderFallback, children } = this.props;
    return this.state.hasError ? renderFallback(() => this.setState({ hasError: false })) : children;
  }
}
