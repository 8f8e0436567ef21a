import { Component, type ReactElement, type ReactNode } from 'react';

import { useWording } from '@/hooks/use-wording';

import { Button } from './ui/button';
import { Label } from './ui/label';
import { Panel } from './ui/panel';
import { Screen, ScrollColumn, Stacked } from './ui/screen';

interface ErrorBoundaryProps {
  children: ReactNode;
  onHome: () => void;
}

interface ErrorBoundaryState {
  cause: string | null;
}

/** Without it, a screen that throws while it draws ends the app. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { cause: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { cause: String(error) };
  }

  override render(): ReactNode {
    const { cause } = this.state;
    return cause === null ? this.props.children : <FaultScreen cause={cause} onHome={this.props.onHome} />;
  }
}

/** No log leaves the phone, so the cause is shown for the user to pass on. */
function FaultScreen({ cause, onHome }: { cause: string; onHome: () => void }): ReactElement {
  const { t } = useWording();
  return (
    <Screen>
      <ScrollColumn>
        <Stacked>
          <Panel role="alert" ink="critical">
            <Label weight="bold">{t('fault.message')}</Label>
            <Label selectable size="small" ink="muted">
              {cause}
            </Label>
          </Panel>
          <Button icon="home" title={t('fault.home')} onPress={onHome} />
        </Stacked>
      </ScrollColumn>
    </Screen>
  );
}
