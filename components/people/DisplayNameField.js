import { LIMITS } from '../../functions/shared/limits';
import FormTextField from '../forms/FormTextField';

export default function DisplayNameField(props) {
  return (
    <FormTextField
      name="displayName"
      label="Name"
      characterLimit={LIMITS.displayName}
      autoComplete="name"
      {...props}
    />
  );
}
