import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import EmptyState from './EmptyState';

function CrashState({ onRetry }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.page}>
      <EmptyState
        icon="bandage-outline"
        title="Something went wrong"
        message="Foyer couldn’t show this screen. What you’ve posted and saved is safe."
        action={{ title: 'Start again', onPress: onRetry }}
      />
    </View>
  );
}

export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashState onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

const createStyles = (palette) =>
  StyleSheet.create({
    page: {
      flex: 1,
      justifyContent: 'center',
      padding: GUTTER,
      backgroundColor: palette.background,
    },
  });
