import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';

/** `action` holds a Button's props. `isCompact` suits a state below other content. */
export default function EmptyState({ icon, title, message, action, isCompact = false, children }) {
  const styles = useStyles(createStyles);
  const discSize = isCompact ? 72 : 132;
  return (
    <View style={[styles.state, isCompact ? styles.compact : styles.full]}>
      <View style={[styles.disc, { width: discSize, height: discSize }]}>
        <Icon name={icon} size={discSize * 0.46} color="link" />
      </View>
      <Text role="heading" variant={isCompact ? 'section' : 'heading'} style={styles.centered}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      )}
      {action && (
        <Button
          size={isCompact ? 'pill' : 'large'}
          variant={isCompact ? 'tinted' : 'primary'}
          style={[styles.action, !isCompact && styles.wideAction]}
          {...action}
        />
      )}
      {children}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    state: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xl },
    full: { paddingTop: 72, paddingBottom: SPACING.xxl },
    compact: { paddingVertical: SPACING.xxl },
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: SPACING.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.tint,
    },
    centered: { textAlign: 'center' },
    action: { marginTop: SPACING.md },
    wideAction: { alignSelf: 'stretch' },
  });
