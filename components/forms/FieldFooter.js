import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { countCharacters } from '../../functions/shared/fields';
import Text from '../Text';
import FieldError from './FieldError';

/** Shows the error, or else the hint, and a counter when `characterLimit` is set. */
export default function FieldFooter({ error, hint, value, characterLimit }) {
  if (!error && !hint && !characterLimit) return null;
  const characterCount = characterLimit ? countCharacters(value) : 0;
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <FieldError message={error} />
        {!error && Boolean(hint) && (
          <Text variant="metadata" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      {Boolean(characterLimit) && (
        <Text
          variant="metadata"
          color={characterCount > characterLimit ? 'error' : 'textSecondary'}
        >
          {characterCount}/{characterLimit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  message: { flex: 1 },
});
