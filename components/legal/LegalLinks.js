import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useOpenScreen } from '../../hooks/useScreens';
import Text from '../Text';
import Touchable from '../Touchable';

const LINKS = [
  { page: 'terms', title: 'Terms' },
  { page: 'rules', title: 'Community rules' },
  { page: 'privacy', title: 'Privacy' },
];

/** Goes below the sign-in buttons. `color` is a key of the palette. */
export default function LegalLinks({ color = 'onPrimary' }) {
  const openScreen = useOpenScreen();
  return (
    <View>
      <Text variant="metadata" color={color} style={styles.agreement}>
        By continuing, you accept the terms and community rules.
      </Text>
      <View style={styles.links}>
        {LINKS.map(({ page, title }) => (
          <Touchable
            key={page}
            role="link"
            label={title}
            style={styles.link}
            onPress={() => openScreen('Legal', { page })}
          >
            <Text variant="chip" color={color} style={styles.linkTitle}>
              {title}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  agreement: { textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  link: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  linkTitle: { textDecorationLine: 'underline' },
});
