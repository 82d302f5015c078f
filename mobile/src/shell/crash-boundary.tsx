import { Component, type ReactElement, type ReactNode, useEffect } from 'react';

import { useServices } from './services';
import { TroublePage } from './trouble-page';

interface Props {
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

  override render(): ReactNode {
    const { crash } = this.state;
    if (crash === null) return this.props.children;

    return <CrashPage error={crash.error} onRetry={() => this.setState({ crash: null })} />;
  }
}

/** A navigator's `screenLayout`: a crash takes one screen, and leaves its header and the tabs. */
export function containCrash({ children }: Props): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}

function CrashPage({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { monitoring } = useServices();

  useEffect(() => {
    monitoring.report(error);
  }, [monitoring, error]);

  return (
    <TroublePage
      title="This screen stopped working"
      message="It wasn't anything you did, and everything you saved is still here."
      onRetry={onRetry}
    />
  );
}
