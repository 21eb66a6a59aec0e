import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '../../constants/layout';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const MAX_BADGE_COUNT = 9;

export default function TabBarItem({ title, icon, badgeCount = 0, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactWindow();
  const color = isSelected ? 'link' : 'textSecondary';
  const badge = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount);
  return (
    <Touchable
      role="tab"
      label={badgeCount > 0 ? `${title}, ${badge} unread` : title}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={onPress}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text color="onPrimary" allowFontScaling={false} style={styles.badgeText}>
              {badge}
            </Text>
          </View>
        )}
      </View>
      <Text
        color={color}
        allowFontScaling={false}
        style={[styles.title, isCompact && styles.compactTitle]}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    tab: {
      flexGrow: 1,
      minWidth: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingTop: 4,
    },
    title: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: -0.1 },
    compactTitle: { fontSize: 10, letterSpacing: -0.2 },
    badge: {
      position: 'absolute',
      top: -6,
      left: 13,
      minWidth: 18,
      paddingHorizontal: 4,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.badge,
    },
    badgeText: { fontSize: 11, lineHeight: 18, fontWeight: '700', textAlign: 'center' },
  });
