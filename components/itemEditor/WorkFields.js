import CreatorsField from './CreatorsField';
import SignedNumberField from './SignedNumberField';

export default function WorkFields({ control }) {
  return (
    <>
      <CreatorsField control={control} />
      <SignedNumberField
        control={control}
        name="year"
        label="Year (optional)"
        hint="When it first came out. For 441 BCE, enter -441."
      />
    </>
  );
}
