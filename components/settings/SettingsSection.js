import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Card from '../Card';
import SectionHeader from '../SectionHeader';

/** A titled card with a divider between its children. */
export default function SettingsSection({ title, style, children, ...cardProps }) {
  const styles = useStyles(createStyles);
  return (
    <View>
      <SectionHeader title={title} />
      <Card style={[styles.card, style]} {...cardProps}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.dividedRow}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: { paddingVertical: SPACING.xs },
    dividedRow: { borderTopWidth: 1, borderColor: palette.divider },
  });
