import { Component } from 'react';

import StoppedScreen from '../../screens/StoppedScreen';
import { convoy } from '../../services/convoy';

/** A screen that fails to draw must not take the drive down with it. */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    convoy.crashes.record(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <StoppedScreen
        reason="This screen could not be shown. A drive in progress is still being recorded, and the crash log is in Settings."
        onRetry={() => this.setState({ crashed: false })}
      />
    );
  }
}
