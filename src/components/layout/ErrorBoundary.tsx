import {Component, type ReactNode} from 'react';
import {ErrorNotice} from './ErrorNotice';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError(): void;
}

/** The store is above this boundary, so remounting the children loses no data. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    return this.state.hasError ? (
      <ErrorNotice
        errorKind="render"
        onRecover={() => this.setState({hasError: false})}
      />
    ) : (
      this.props.children
    );
  }
}
