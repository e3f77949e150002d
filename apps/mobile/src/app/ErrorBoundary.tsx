import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '../services/crashReporter';
import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error and offers to mount the app again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
