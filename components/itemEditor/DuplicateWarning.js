import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useDuplicates } from '../../hooks/items/useDuplicates';
import { describeItem } from '../../utils/itemLabels';
import Card from '../Card';
import Icon from '../Icon';
import ItemRow from '../items/ItemRow';
import Notice from '../states/Notice';
import Text from '../Text';

const MAX_ROW_COUNT = 3;

/** Offers the existing items that resemble the form's. It never keeps the form from being saved. */
export default function DuplicateWarning({ control, itemId, actionTitle, onChoose }) {
  const [type, subtype, title, alternateTitles] = useWatch({
    control,
    name: ['type', 'subtype', 'title', 'alternateTitles'],
  });
  const duplicates = useDuplicates({ itemId, type, subtype, titles: [title, ...alternateTitles] });
  if (duplicates.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Notice icon="copy-outline" message="Possible duplicate" />
      {duplicates.slice(0, MAX_ROW_COUNT).map((item) => (
        <ItemRow
          key={item.id}
          item={item}
          label={`${actionTitle} ${describeItem(item)}`}
          onPress={() => onChoose(item.id)}
        >
          <View style={styles.action}>
            <Text variant="label" color="link">
              {actionTitle}
            </Text>
            <Icon name="chevron-forward" size={16} color="link" />
          </View>
        </ItemRow>
      ))}
      <Text variant="metadata" color="textSecondary">
        If yours is a different one, just carry on.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  action: { flexDirection: 'row', alignItems: 'center' },
});
