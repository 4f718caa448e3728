import { Component, type ReactNode } from 'react';
import { Trouble } from './Trouble';

/** Keeps a fault in a screen from ending the process, and with it a walk that is being recorded. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override render() {
    if (!this.state.failed) return this.props.children;
    const retry = () => this.setState({ failed: false });
    return <Trouble text="Something went wrong on this screen. Your records are safe." onRetry={retry} />;
  }
}
