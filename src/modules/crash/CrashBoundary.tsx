import { Component, type ReactNode } from 'react';
import { EmptyState, Screen } from '../../components';
import { reportCrash } from './reporting';

interface Props {
  /** Moves to Orders. The children are then drawn anew. */
  onRecover: () => void;
  children: ReactNode;
}

/** Reports a screen that crashed, and offers the way back to Orders. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  recover = () => {
    this.props.onRecover();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="This screen stopped working. Your orders are safe."
          action={{ label: 'Back to Orders', onPress: this.recover }}
        />
      </Screen>
    );
  }
}
