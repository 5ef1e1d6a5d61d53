import {Component} from 'react';

/**
 * Shows `renderFallback({restartCount, onRestart})` after a render error.
 * `onRestart` mounts the children again.
 */
class ErrorBoundary extends Component {
  state = {hasError: false, restartCount: 0};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  handleRestart = () =>
    this.setState(({restartCount}) => ({
      hasError: false,
      restartCount: restartCount + 1,
    }));

  render() {
    const {hasError, restartCount} = this.state;
    return hasError
      ? this.props.renderFallback({restartCount, onRestart: this.handleRestart})
      : this.props.children;
  }
}

export default ErrorBoundary;
