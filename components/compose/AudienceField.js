import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { LIMITS } from '../../functions/shared/limits';
import { useUser } from '../../hooks/useEntities';
import { useOpenForResult } from '../../hooks/useScreens';
import { getDisplayName } from '../../utils/userLabels';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import FieldFooter from '../forms/FieldFooter';
import Avatar from '../people/Avatar';
import Text from '../Text';

const AUDIENCE_OPTIONS = [
  { value: true, label: 'Anyone', icon: 'globe-outline' },
  { value: false, label: 'Choose people', icon: 'people-outline' },
];

function RecipientChip({ userId, onRemove }) {
  const user = useUser(userId);
  if (!user) return null;
  return (
    <Chip
      variant="tinted"
      title={getDisplayName(user)}
      label={`Remove ${getDisplayName(user)}`}
      leading={<Avatar user={user} size={22} />}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

/** Removing the last recipient is an error, so a suggestion never turns public unasked. */
export default function AudienceField({ control }) {
  const { field: isPublic } = useController({ control, name: 'isPublic' });
  const { field: recipientIds, fieldState } = useController({ control, name: 'recipientIds' });
  const openForResult = useOpenForResult();

  async function selectAudience(value) {
    isPublic.onChange(value);
    if (value) return;
    const userIds = await openForResult('PeoplePicker', {
      title: 'Suggest to',
      maxCount: LIMITS.recipients,
      selectedIds: recipientIds.value,
    });
    if (userIds) recipientIds.onChange(userIds);
  }

  return (
    <View style={styles.field}>
      <Text variant="label">Who is it for?</Text>
      <ChipGroup
        isWrapped
        label="Who is it for?"
        options={AUDIENCE_OPTIONS}
        value={isPublic.value}
        onChange={selectAudience}
      />
      {!isPublic.value && (
        <View style={styles.recipients}>
          {recipientIds.value.map((userId) => (
            <RecipientChip
              key={userId}
              userId={userId}
              onRemove={() =>
                recipientIds.onChange(recipientIds.value.filter((id) => id !== userId))
              }
            />
          ))}
        </View>
      )}
      <FieldFooter
        error={!isPublic.value && fieldState.error?.message}
        hint={
          isPublic.value
            ? 'Everyone on Foyer can see it.'
            : 'Only the people you choose can see it.'
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  recipients: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
