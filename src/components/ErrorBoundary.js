import { Component } from 'react';
import RecoveryScreen from './RecoveryScreen.js';

/** Shows the recovery screen after a rendering error. Renders `children(isRetry)`. */
class ErrorBoundary extends Component {
  state = { hasError: false, isRetry: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => this.setState({ hasError: false, isRetry: true });

  render() {
    if (this.state.hasError) {
      return <RecoveryScreen messageKey='recovery_render_message' onRetry={this.handleRetry} />;
    }
    return this.props.children(this.state.isRetry);
  }
}

export default ErrorBoundary;
