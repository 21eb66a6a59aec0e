import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useStyles } from '../../hooks/useTheme';
import RestrictionBanner from './RestrictionBanner';
import ScreenHeader from './ScreenHeader';

/** Frames every screen. It takes ScreenHeader's props, or a `header` element to replace it. */
export default function ScreenFrame({ header, offlineMessage, children, ...headerProps }) {
  const styles = useStyles(createStyles);
  const isMember = useRuntime().userId !== undefined;
  return (
    <View style={styles.page}>
      {header ?? <ScreenHeader {...headerProps} />}
      {isMember && <RestrictionBanner offlineMessage={offlineMessage} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.background },
    content: { flex: 1 },
  });
