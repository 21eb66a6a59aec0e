import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { LIST_VISIBILITIES } from '../../utils/listLabels';
import ChipGroup from '../ChipGroup';
import Text from '../Text';

const LABEL = 'Who can see it';
const OPTIONS = Object.entries(LIST_VISIBILITIES).map(([value, labels]) => ({ value, ...labels }));

export default function VisibilityField({ control }) {
  const { value, onChange } = useController({ control, name: 'visibility' }).field;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {LABEL}
      </Text>
      <ChipGroup label={LABEL} options={OPTIONS} value={value} onChange={onChange} isWrapped />
      <Text variant="metadata" color="textSecondary">
        {LIST_VISIBILITIES[value].hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
