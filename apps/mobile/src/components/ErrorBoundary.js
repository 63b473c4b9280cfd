import { Component } from 'react';

import { Button, EmptyState, Screen, ScreenHeader } from './common';

/** Replaces a subtree that threw while rendering with a screen that can remount it. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen header={<ScreenHeader title="Dwindle" />}>
        <EmptyState
          icon="bandage-outline"
          title="Something went wrong"
          message="Dwindle could not show that screen. Everything you saved is still on this phone."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
