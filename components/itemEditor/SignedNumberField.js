import { Platform } from 'react-native';

import FormTextField from '../forms/FormTextField';

// The number pads of iOS have no minus sign.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

export default function SignedNumberField(props) {
  return <FormTextField keyboardType={KEYBOARD_TYPE} autoCorrect={false} {...props} />;
}
