import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import FieldFooter from '../forms/FieldFooter';
import TextInput from '../forms/TextInput';

/** A multiline input without a frame, typed in the preview of the card. */
export default function DraftTextField({ control, name, characterLimit, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <View style={styles.field}>
      <TextInput
        ref={ref}
        multiline
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
      <FieldFooter
        error={fieldState.error?.message}
        value={value}
        characterLimit={characterLimit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
