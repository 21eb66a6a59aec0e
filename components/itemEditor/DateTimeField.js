import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import { UNSET_DATE_TIME } from '../../utils/itemForm';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import DateTimePicker from './DateTimePicker';
import FieldGroup from './FieldGroup';

const PARTS = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Date',
    formatValue: (date) => format(parseISO(date), 'd MMM yyyy'),
  },
  time: { icon: 'time-outline', placeholder: 'Time', formatValue: (time) => time },
};

/** `label` is "Start" or "End". A time chosen before a date gets `defaultDate`. */
export default function DateTimeField({
  control,
  name,
  label,
  hasTime,
  isOptional = false,
  defaultDate = null,
  onPicked,
}) {
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const [openPart, setOpenPart] = useState(null);
  const defaultValue = { ...value, date: value.date ?? defaultDate };

  function openPicker(part) {
    Keyboard.dismiss();
    setOpenPart(part);
  }

  function changeValue(newValue) {
    setOpenPart(null);
    onChange(newValue);
    onPicked();
  }

  function renderButton(part) {
    const { icon, placeholder, formatValue } = PARTS[part];
    const text = value[part] && formatValue(value[part]);
    return (
      <Touchable
        label={[`${label} ${part}`, text].filter(Boolean).join(', ')}
        style={[styles.button, styles[part], fieldState.invalid && styles.invalid]}
        onPress={() => openPicker(part)}
      >
        <Icon name={icon} size={18} color="link" />
        <Text color={text ? 'text' : 'textSecondary'} style={styles.text}>
          {text ?? placeholder}
        </Text>
      </Touchable>
    );
  }

  return (
    <FieldGroup
      label={isOptional ? `${label} (optional)` : label}
      error={fieldState.error?.message}
    >
      <View style={styles.row}>
        {renderButton('date')}
        {hasTime && renderButton('time')}
        {isOptional && Boolean(value.date ?? value.time) && (
          <IconButton
            icon="close-circle"
            label={`Remove ${label.toLowerCase()}`}
            style={styles.remove}
            onPress={() => changeValue(UNSET_DATE_TIME)}
          />
        )}
      </View>
      {openPart && (
        <DateTimePicker
          part={openPart}
          label={`${label} ${openPart}`}
          value={defaultValue[openPart]}
          onConfirm={(picked) => changeValue({ ...defaultValue, [openPart]: picked })}
          onDismiss={() => setOpenPart(null)}
        />
      )}
    </FieldGroup>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
    button: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: palette.inputBorder,
      backgroundColor: palette.surface,
    },
    date: { flexGrow: 1 },
    time: { minWidth: 92 },
    invalid: { borderColor: palette.error, boxShadow: `0px 0px 0px 1px ${palette.error}` },
    text: { flexShrink: 1 },
    remove: { marginHorizontal: -SPACING.sm },
  });
