import { Component, type ReactNode } from 'react';
import { Recovery } from './recovery';

interface Props {
  /** Clears whatever would make the children fail again. */
  onRetry?: () => void;
  children: ReactNode;
}

interface State {
  crash: { error: unknown } | null;
}

export class CrashBoundary extends Component<Props, State> {
  override state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  retry = (): void => {
    this.props.onRetry?.();
    this.setState({ crash: null });
  };

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <Recovery error={crash.error} onRetry={this.retry} />;
  }
}
