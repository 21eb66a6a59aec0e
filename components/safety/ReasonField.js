import { useController } from 'react-hook-form';

import Icon from '../Icon';
import SettingsRow from '../settings/SettingsRow';
import SettingsSection from '../settings/SettingsSection';

/** `options` are `{ value, title, description }`. */
export default function ReasonField({ control, label, options }) {
  const { value: selectedValue, onChange } = useController({ control, name: 'reason' }).field;
  return (
    <SettingsSection title={label} role="radiogroup" aria-label={label}>
      {options.map(({ value, title, description }) => {
        const isSelected = value === selectedValue;
        return (
          <SettingsRow
            key={value}
            role="radio"
            aria-checked={isSelected}
            title={title}
            description={description}
            trailing={
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={24}
                color={isSelected ? 'link' : 'inputBorder'}
              />
            }
            onPress={() => onChange(value)}
          />
        );
      })}
    </SettingsSection>
  );
}
