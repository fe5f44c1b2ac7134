import { Component, type ReactNode } from 'react';
import { Recovery } from './recovery';

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Recovery onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
