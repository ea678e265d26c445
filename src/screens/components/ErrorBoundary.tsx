import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  onRecover: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  recoverFromError = (): void => {
    this.props.onRecover();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback onRecover={this.recoverFromError} />
    ) : (
      this.props.children
    );
  }
}

function ErrorFallback({ onRecover }: { onRecover: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="flask-empty-off-outline"
        title="Something went wrong"
        message="Your favorites and settings are safe. Start again to carry on."
      >
        <Button label="Start again" onPress={onRecover} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
