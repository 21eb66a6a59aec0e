import { ActivityIndicator } from 'react-native';

import { LIMITS } from '../../functions/shared/limits';
import { usePalette } from '../../hooks/useTheme';
import FormTextField from '../forms/FormTextField';
import Icon from '../Icon';
import Text from '../Text';

const FORMAT_HINT = `${LIMITS.handleMin}–${LIMITS.handleMax} letters, digits or _. You can’t change it later.`;

/** `availability` comes from `useHandleAvailability`. */
export default function HandleField({ control, availability, ...props }) {
  const palette = usePalette();
  const marks = {
    checking: <ActivityIndicator aria-label="Checking handle" size="small" color={palette.link} />,
    available: <Icon name="checkmark-circle" size={22} color="success" />,
    taken: <Icon name="close-circle" size={22} color="error" />,
  };
  return (
    <FormTextField
      control={control}
      name="handle"
      label="Handle"
      prefix={
        <Text aria-hidden variant="name" color="textSecondary">
          @
        </Text>
      }
      suffix={marks[availability]}
      hint={availability === 'available' ? 'Available. You can’t change it later.' : FORMAT_HINT}
      error={availability === 'taken' ? 'That handle is taken. Try another.' : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
