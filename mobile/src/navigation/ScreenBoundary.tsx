import { Component, Suspense, type ReactNode } from 'react';
import { LoadFailure, Loading } from '@/components/Placeholder';

/** Keeps a screen that fails from taking the whole app with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error) return <LoadFailure error={error} onRetry={() => this.setState({ error: null })} />;
    return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
  }
}

export function withinBoundary({ children }: { children: ReactNode }): React.JSX.Element {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
