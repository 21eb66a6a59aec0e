import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/layout';
import { useStyles } from '../hooks/useTheme';
import Touchable from './Touchable';

/** With `onPress` and `label` the card is one control, so it must hold no other. */
export default function Card({ style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: {
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.surface,
      boxShadow: palette.cardShadow,
    },
  });
