import { Component, type PropsWithChildren, type ReactNode } from 'react'

import { ErrorState } from './ErrorState'
import { Screen } from './Screen'

type ErrorBoundaryProps = PropsWithChildren<{ onError: () => void }>

interface ErrorBoundaryState {
  error: Error | null
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null }

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error }
  }

  componentDidCatch(): void {
    this.props.onError()
  }

  render(): ReactNode {
    if (!this.state.error) return this.props.children
    return (
      <Screen>
        <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Screen>
    )
  }
}
