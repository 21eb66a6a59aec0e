import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Text from '../Text';
import FieldFooter from './FieldFooter';
import TextInput from './TextInput';

/** Text past `characterLimit` is kept and flagged; `maxLength` would cut pasted text silently. */
export default function TextField({
  label,
  error,
  hint,
  characterLimit,
  prefix,
  suffix,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        {prefix}
        <TextInput
          label={label}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {suffix}
      </View>
      <FieldFooter
        error={error}
        hint={hint}
        value={inputProps.value}
        characterLimit={characterLimit}
      />
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 14,
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: palette.inputBorder,
      backgroundColor: palette.surface,
    },
    focusedFrame: { borderColor: palette.link, boxShadow: `0px 0px 0px 1px ${palette.link}` },
    invalidFrame: { borderColor: palette.error, boxShadow: `0px 0px 0px 1px ${palette.error}` },
    input: { flex: 1, minHeight: 48, paddingVertical: SPACING.md },
    multilineInput: { minHeight: 104, maxHeight: 220 },
  });
