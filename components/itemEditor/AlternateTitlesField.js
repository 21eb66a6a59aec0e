import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { LIMITS } from '../../functions/shared/limits';
import Chip from '../Chip';
import FieldFooter from '../forms/FieldFooter';
import TextField from '../forms/TextField';
import IconButton from '../IconButton';

/** `noun` is "title" or "name". */
export default function AlternateTitlesField({ control, noun }) {
  const { field, fieldState } = useController({ control, name: 'alternateTitles' });
  const { value: titles, onChange, onBlur } = field;

  function changeTitle(changedIndex, text) {
    onChange(titles.map((title, index) => (index === changedIndex ? text : title)));
  }

  return (
    <>
      {titles.map((title, index) => (
        <TextField
          key={index}
          label={`Other ${noun} ${index + 1}`}
          value={title}
          error={fieldState.error?.[index]?.message}
          autoFocus={title === ''}
          suffix={
            <IconButton
              icon="close-circle"
              label={`Remove other ${noun} ${index + 1}`}
              style={styles.remove}
              onPress={() => onChange(titles.filter((_, otherIndex) => otherIndex !== index))}
            />
          }
          onChangeText={(text) => changeTitle(index, text)}
          onBlur={onBlur}
        />
      ))}
      {titles.length < LIMITS.alternateTitles && (
        <View>
          <Chip
            title={`Add another ${noun}`}
            icon="add"
            variant="tinted"
            style={styles.add}
            onPress={() => onChange([...titles, ''])}
          />
          <FieldFooter hint={`The original ${noun} or a translation helps others find it.`} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start' },
  remove: { marginRight: -SPACING.md },
});
