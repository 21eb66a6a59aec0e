import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import LegalLinks from '../../components/legal/LegalLinks';
import CoverFan from '../../components/signIn/CoverFan';
import Text from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { CHROME_FONT_SCALE } from '../../constants/typography';
import { usePalette } from '../../hooks/useTheme';

export default function WelcomeScreen({ navigation }) {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const padding = { paddingTop: top + SPACING.xxl, paddingBottom: bottom + SPACING.lg };
  return (
    <LinearGradient colors={[palette.welcomeTop, palette.welcomeBottom]} style={styles.page}>
      <ScrollView contentContainerStyle={[styles.content, padding]}>
        <CoverFan coverWidth={Math.min(width * 0.38, height * 0.18)} />
        <View style={styles.pitch}>
          <Text
            role="heading"
            variant="hero"
            color="onPrimary"
            maxFontSizeMultiplier={CHROME_FONT_SCALE}
            style={styles.wordmark}
          >
            Foyer
          </Text>
          <Text color="onPrimary" style={styles.tagline}>
            Books, films, music, shows and places, passed on by people you trust.
          </Text>
        </View>
        <View style={styles.actions}>
          <Button
            title="Continue with e-mail"
            icon="mail-outline"
            variant="onHeader"
            size="large"
            onPress={() => navigation.navigate('SignIn', { method: 'email' })}
          />
          <Button
            title="Continue with phone"
            icon="call-outline"
            variant="onHeaderOutline"
            size="large"
            onPress={() => navigation.navigate('SignIn', { method: 'phone' })}
          />
          <LegalLinks />
        </View>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.lg, paddingHorizontal: 28 },
  pitch: { alignItems: 'center', gap: SPACING.sm },
  wordmark: { fontSize: 54, lineHeight: 66 },
  tagline: { maxWidth: 320, fontSize: 17, lineHeight: 25, textAlign: 'center' },
  actions: { gap: SPACING.md },
});
