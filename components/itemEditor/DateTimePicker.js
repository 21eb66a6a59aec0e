import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useWindowDimensions } from 'react-native';
import {
  DatePickerModal,
  enGB,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

import PickerTheme from './PickerTheme';

const LOCALE = 'en-GB';
const DEFAULT_TIME = '19:00';
const CLOCK_FACE_MIN_WIDTH = 340;

registerTranslation(LOCALE, enGB);

function formatTime({ hours, minutes }) {
  // The 24-hour clock face reports midnight as 24.
  return [hours % 24, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Picks a `date` (yyyy-MM-dd) or a `time` (HH:mm), as `part` says, starting from `value`. */
export default function DateTimePicker({ part, label, value, onConfirm, onDismiss }) {
  const { width } = useWindowDimensions();
  const commonProps = { visible: true, locale: LOCALE, label, onDismiss };
  const [hours, minutes] = (value ?? DEFAULT_TIME).split(':').map(Number);
  return (
    <PickerTheme>
      {part === 'date' ? (
        <DatePickerModal
          {...commonProps}
          mode="single"
          date={value ? parseISO(value) : undefined}
          saveLabel="Done"
          startWeekOnMonday
          onConfirm={({ date }) => (date ? onConfirm(format(date, 'yyyy-MM-dd')) : onDismiss())}
        />
      ) : (
        <TimePickerModal
          {...commonProps}
          hours={hours}
          minutes={minutes}
          use24HourClock
          confirmLabel="Done"
          defaultInputType={width < CLOCK_FACE_MIN_WIDTH ? 'keyboard' : 'picker'}
          onConfirm={(time) => onConfirm(formatTime(time))}
        />
      )}
    </PickerTheme>
  );
}
