import { useController, useWatch } from 'react-hook-form';

import SwitchRow from '../settings/SwitchRow';
import Text from '../Text';
import CreatorsField from './CreatorsField';
import DateTimeField from './DateTimeField';
import LinkedItemsField from './LinkedItemsField';

export default function EventFields({ control, trigger, getFieldState }) {
  const { field: allDay } = useController({ control, name: 'isAllDay' });
  const { field: venue } = useController({ control, name: 'venueId' });
  const startDate = useWatch({ control, name: 'startsAt.date' });

  // Each of the three fields can resolve an error of another.
  function revalidateTimes() {
    const invalidNames = ['startsAt', 'endsAt'].filter((name) => getFieldState(name).invalid);
    if (invalidNames.length > 0) trigger(invalidNames);
  }

  function changeAllDay(isAllDay) {
    allDay.onChange(isAllDay);
    revalidateTimes();
  }

  const timeProps = { control, hasTime: !allDay.value, onPicked: revalidateTimes };
  return (
    <>
      <SwitchRow title="All day" value={allDay.value} onChange={changeAllDay} />
      <DateTimeField {...timeProps} name="startsAt" label="Start" />
      <DateTimeField {...timeProps} name="endsAt" label="End" isOptional defaultDate={startDate} />
      <Text variant="metadata" color="textSecondary">
        Use the date and time at the venue. Everyone sees them as you enter them.
      </Text>
      <LinkedItemsField
        label="Venue (optional)"
        addTitle="Add venue"
        type="place"
        itemIds={venue.value ? [venue.value] : []}
        maxCount={1}
        onChange={([venueId = null]) => venue.onChange(venueId)}
      />
      <CreatorsField control={control} />
    </>
  );
}
