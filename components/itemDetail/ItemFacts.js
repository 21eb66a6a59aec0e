import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useItem } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { formatEventPeriod, hasEventEnded } from '../../utils/eventTimes';
import { isolateText } from '../../utils/text';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

function FactRow({ icon, label, value, onPress }) {
  const content = (
    <>
      <Icon name={icon} size={22} color="link" />
      <View style={styles.text}>
        <Text variant="metadata" color="textSecondary">
          {label}
        </Text>
        <Text selectable={!onPress} color={onPress ? 'link' : 'text'} style={styles.value}>
          {value}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role="link" label={`${label}: ${value}`} style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  );
}

/** The dates, venue, address, coordinates and other titles that `item` has. */
export default function ItemFacts({ item }) {
  const venue = useItem(item.venueId);
  const openScreen = useOpenScreen();
  const isEvent = item.type === 'event';
  const facts = [
    {
      icon: 'calendar-outline',
      label: isEvent && hasEventEnded(item) ? 'Took place' : 'When',
      value: isEvent && formatEventPeriod(item),
    },
    {
      icon: 'business-outline',
      label: 'Venue',
      value: venue?.title ?? item.venueName,
      onPress: () => openScreen('Item', { itemId: item.venueId }),
    },
    { icon: 'location-outline', label: 'Address', value: (venue ?? item).addressText },
    {
      icon: 'compass-outline',
      label: 'Coordinates',
      value: item.lat !== null && `${item.lat}, ${item.lng}`,
    },
    {
      icon: 'language-outline',
      label: 'Also known as',
      value: item.alternateTitles.map(isolateText).join(' · '),
    },
  ].filter((fact) => fact.value);
  if (facts.length === 0) return null;
  return (
    <Card style={styles.card}>
      {facts.map((fact) => (
        <FactRow key={fact.icon} {...fact} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  value: { fontWeight: '600', textAlign: 'left' },
});
