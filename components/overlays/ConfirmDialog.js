import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Button from '../Button';
import Text from '../Text';
import Scrim from './Scrim';

export default function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = false,
  onClose,
}) {
  const styles = useStyles(createStyles);
  return (
    <Scrim justifyContent="center" onDismiss={() => onClose(false)}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="header">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onClose(true)}
          />
          <Button title={cancelTitle} variant="tinted" onPress={() => onClose(false)} />
        </ScrollView>
      </View>
    </Scrim>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    dialog: {
      flexShrink: 1,
      margin: SPACING.xxl,
      borderRadius: RADIUS.sheet,
      backgroundColor: palette.surface,
    },
    content: { gap: SPACING.sm, padding: SPACING.xxl },
    message: { marginBottom: SPACING.md },
  });
