import { reloadAppAsync } from 'expo';
import { Component, Suspense, type ReactElement, type ReactNode } from 'react';
import { LoadFailure, Loading } from '@/components/ui/Placeholder';

/**
 * Keeps a screen that fails from taking the whole app with it. Retry starts the app afresh, which
 * also mends a page whose admin script was replaced by a newer build.
 */
class ScreenBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error) return <LoadFailure error={error} onRetry={() => void reloadAppAsync()} />;
    return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
  }
}

export function withinBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
