import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING, TAB_BAR } from '../../constants/layout';
import { useCanWrite } from '../../hooks/useAccount';
import { useTabBarClearance, useTabBarOffset } from '../../hooks/useBottomInset';
import { usePalette, useStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import Touchable from '../Touchable';
import TabBarBackground from './TabBarBackground';
import TabBarItem from './TabBarItem';

/** Reads `tabBarIconName` and `tabBarBadge` from each tab's options. */
export default function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles(createStyles);
  const palette = usePalette();
  const canWrite = useCanWrite();
  const width = useWindowDimensions().width - 2 * TAB_BAR.margin;
  const offset = useTabBarOffset();
  const height = useTabBarClearance();

  const tabs = state.routes.map((route, index) => {
    const { tabBarIconName, tabBarBadge } = descriptors[route.key].options;
    const selectTab = () => {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(route.name);
    };
    return (
      <TabBarItem
        key={route.key}
        title={route.name}
        icon={tabBarIconName}
        badgeCount={tabBarBadge}
        isSelected={state.index === index}
        onPress={selectTab}
      />
    );
  });

  return (
    <View style={[styles.container, { height }]}>
      <LinearGradient
        colors={[palette.backgroundClear, palette.background]}
        locations={[0, 0.35]}
        style={styles.fade}
      />
      <View role="tablist" style={[styles.bar, { width, bottom: offset }]}>
        <TabBarBackground width={width} />
        <View style={styles.half}>{tabs.slice(0, 2)}</View>
        <View style={styles.half}>{tabs.slice(2)}</View>
      </View>
      <Touchable
        label="Compose"
        isDisabled={!canWrite}
        style={styles.composeButton}
        onPress={() => navigation.navigate('Compose')}
      >
        <Icon name="add" size={30} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    bar: {
      position: 'absolute',
      height: TAB_BAR.height,
      flexDirection: 'row',
      gap: '12%',
      paddingHorizontal: SPACING.xs,
    },
    half: { flex: 1, flexDirection: 'row' },
    composeButton: {
      width: TAB_BAR.buttonSize,
      height: TAB_BAR.buttonSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.primary,
      boxShadow: palette.cardShadow,
    },
  });
