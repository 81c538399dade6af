import { Component, type ReactNode } from 'react';
import { EmptyState } from '../../component/ui/EmptyState';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';

/** After a render error, offers to start the app again from its stored state. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen header={<SignBand title="Service change" />}>
        <EmptyState
          icon="construct-outline"
          message="Something went wrong"
          detail="Everything you had posted is safe."
          action={{ label: 'Start again', onPress: () => this.setState({ failed: false }) }}
        />
      </Screen>
    );
  }
}
