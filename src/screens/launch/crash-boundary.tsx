import { Component, type ReactNode } from 'react';
import { Recovery } from './recovery';

interface State {
  crash: { error: unknown } | null;
}

export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <Recovery error={crash.error} onRetry={() => this.setState({ crash: null })} />;
  }
}
