import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const CHEVRON = <Icon name="chevron-forward" size={18} color="textSecondary" />;

/** One control with a title and a description. `trailing` replaces the chevron; null omits it. */
export default function SettingsRow({
  icon,
  title,
  description,
  trailing = CHEVRON,
  isDestructive = false,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable label={title} accessibilityHint={description} style={styles.row} {...props}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={19} color={isDestructive ? 'error' : 'link'} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="name" color={isDestructive ? 'error' : 'text'} style={styles.title}>
          {title}
        </Text>
        {Boolean(description) && (
          <Text variant="metadata" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingVertical: 10,
    },
    disc: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.tint,
    },
    text: { flex: 1 },
    title: { fontWeight: '500' },
  });
