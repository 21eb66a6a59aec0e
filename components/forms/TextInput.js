import { StyleSheet, TextInput as NativeTextInput } from 'react-native';

import { usePalette } from '../../hooks/useTheme';

/** A themed input without a frame; its container draws the border and the focus state. */
export default function TextInput({ label, style, ...props }) {
  const palette = usePalette();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={palette.textSecondary}
      selectionColor={palette.link}
      keyboardAppearance={palette.scheme}
      style={[styles.input, props.multiline && styles.multiline, { color: palette.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { textAlignVertical: 'top' },
});
