import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';

/** Dims the screen behind a sheet or dialog, and keeps that above the keyboard. */
export default function Scrim({ justifyContent, onDismiss, children }) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  return (
    <Animated.View entering={FadeIn.duration(150)} style={styles.scrim}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, { justifyContent, paddingTop: top + SPACING.xxl }]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onDismiss}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: palette.scrim },
    fill: { flex: 1 },
  });
