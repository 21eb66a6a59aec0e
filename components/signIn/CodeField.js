import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { CHROME_FONT_SCALE } from '../../constants/typography';
import { CODE_LENGTH } from '../../functions/shared/schemas/signInRequests';
import { useStyles } from '../../hooks/useTheme';
import TextInput from '../forms/TextInput';
import Text from '../Text';

function extractCode(text) {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** One input drawn as six boxes, so that paste and one-time-code autofill work. */
export default function CodeField({ value, isInvalid, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="heading" maxFontSizeMultiplier={CHROME_FONT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        label="Code"
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
        onChangeText={(text) => onChange(extractCode(text))}
      />
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    box: {
      flex: 1,
      height: 58,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: palette.inputBorder,
      backgroundColor: palette.surface,
    },
    activeBox: { borderWidth: 2, borderColor: palette.link },
    invalidBox: { borderWidth: 2, borderColor: palette.error },
    // iOS ignores touches, and so paste, on a view whose opacity is 0.01 or less.
    input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
  });
