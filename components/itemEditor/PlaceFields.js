import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import FormTextField from '../forms/FormTextField';
import SignedNumberField from './SignedNumberField';

export default function PlaceFields({ control }) {
  return (
    <>
      <FormTextField
        control={control}
        name="addressText"
        label="Address (optional)"
        autoCapitalize="words"
      />
      <View style={styles.row}>
        <SignedNumberField
          control={control}
          name="lat"
          label="Latitude (optional)"
          hint="Such as 38.7223"
          style={styles.coordinate}
        />
        <SignedNumberField
          control={control}
          name="lng"
          label="Longitude (optional)"
          hint="Such as -9.1393"
          style={styles.coordinate}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  coordinate: { flexGrow: 1, flexBasis: 150 },
});
