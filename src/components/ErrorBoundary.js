import { Component } from 'react';
import { ServicesContext } from '../services/ServicesContext';
import CrashView from './CrashView';

/** Reports a rendering error and offers to mount `children` again. */
class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.captureError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashView onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
