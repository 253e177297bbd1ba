import { Component, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui';
import { reportCrash } from '@/services/crashReports';
import { forgetOpenPage } from '@/services/openPage';

/** Reports an error in drawing a screen, and offers a way back instead of a blank app. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  restart = () => {
    forgetOpenPage();
    this.setState({ hasCrashed: false });
  };

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your bookings and payments are safe."
        action={{ label: 'Back to the start', onPress: this.restart }}
      />
    );
  }
}
