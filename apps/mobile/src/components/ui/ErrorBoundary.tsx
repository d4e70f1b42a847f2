import { Component, type PropsWithChildren, type ReactNode } from 'react'

import { ErrorState } from './ErrorState'
import { Screen } from './Screen'

interface ErrorBoundaryState {
  error: Error | null
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null }

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error }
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
