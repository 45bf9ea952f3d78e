import {Component, type ReactNode} from 'react';

import {FailureScreen} from './FailureScreen';

type Props = {children: ReactNode; onError: (error: unknown) => void};
type State = {hasFailed: boolean};

/** Replaces a tree that threw while rendering. Retrying mounts it afresh, at its first screen. */
export class ErrorBoundary extends Component<Props, State> {
  override state = {hasFailed: false};

  static getDerivedStateFromError(): State {
    return {hasFailed: true};
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    return this.state.hasFailed ? (
      <FailureScreen onRetry={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}
