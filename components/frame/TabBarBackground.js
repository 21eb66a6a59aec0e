import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { TAB_BAR } from '../../constants/layout';
import { useStyles, usePalette } from '../../hooks/useTheme';

const { height, radius, notchRadius } = TAB_BAR;

function getNotchedPath(width) {
  const corner = `a${radius} ${radius} 0 0 1`;
  return [
    `M${radius} 0H${width / 2 - notchRadius}`,
    `a${notchRadius} ${notchRadius} 0 0 0 ${2 * notchRadius} 0`,
    `H${width - radius}${corner} ${radius} ${radius}`,
    `V${height - radius}${corner} ${-radius} ${radius}`,
    `H${radius}${corner} ${-radius} ${-radius}`,
    `V${radius}${corner} ${radius} ${-radius}Z`,
  ].join('');
}

export default function TabBarBackground({ width }) {
  const styles = useStyles(createStyles);
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.shadow}>
      <Svg width={width} height={height}>
        <Path d={getNotchedPath(width)} fill={palette.tabBar} />
      </Svg>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    shadow: { position: 'absolute', inset: 0, borderRadius: radius, boxShadow: palette.barShadow },
  });
