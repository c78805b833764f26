import { Component } from 'react';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';
import { Button } from './ui/Button.js';

/** Replaces a crashed tree with a retry screen. The stores live above it, so they keep their data. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Algo salió mal"
          message="Tus documentos y tus cargas pendientes están a salvo."
        >
          <Button
            title="Volver al inicio"
            variant="filled"
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
