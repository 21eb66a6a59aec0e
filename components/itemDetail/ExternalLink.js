import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { externalUrlSchema } from '../../functions/shared/schemas/item';
import { useStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import { useOverlays } from '../overlays/useOverlays';
import Text from '../Text';
import Touchable from '../Touchable';

/** Names the site that the link leads to. The rules check only the scheme of `url`. */
export default function ExternalLink({ url }) {
  const styles = useStyles(createStyles);
  const { showToast } = useOverlays();
  if (!externalUrlSchema.safeParse(url).success) return null;

  const { href, hostname } = new URL(url);
  const siteName = hostname.replace(/^www\./, '');
  const openLink = () => openBrowserAsync(href).catch(() => showToast('This link didn’t open.'));
  return (
    <Touchable role="link" label={`Open ${siteName}`} style={styles.target} onPress={openLink}>
      <View style={styles.pill}>
        <Icon name="open-outline" size={14} color="onPrimary" />
        <Text
          variant="chip"
          color="onPrimary"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.name}
        >
          {siteName}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    target: {
      minHeight: TOUCH_TARGET,
      maxWidth: '100%',
      justifyContent: 'center',
      marginBottom: -SPACING.sm,
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.md,
      paddingVertical: 5,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.coverBorder,
    },
    name: { flexShrink: 1 },
  });
