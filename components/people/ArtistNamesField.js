import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { LIMITS } from '../../functions/shared/limits';
import { useOpenForResult } from '../../hooks/useScreens';
import Button from '../Button';
import Card from '../Card';
import Notice from '../states/Notice';
import Text from '../Text';
import ArtistNameRow from './ArtistNameRow';

const LIMIT_NOTICE = `You can feature up to ${LIMITS.featuredArtists} artist names. Remove one to add another.`;
const DUPLICATE_NOTICE = 'That artist name is already on your profile.';

/** Edits a form's ordered `featuredArtistIds`. */
export default function ArtistNamesField({ control }) {
  const { value: artistIds, onChange } = useController({
    control,
    name: 'featuredArtistIds',
  }).field;
  const openForResult = useOpenForResult();
  const [notice, setNotice] = useState(null);

  function changeArtists(nextArtistIds) {
    setNotice(null);
    onChange(nextArtistIds);
  }

  async function addArtist() {
    if (artistIds.length >= LIMITS.featuredArtists) {
      setNotice(LIMIT_NOTICE);
      return;
    }
    const artistId = await openForResult('ItemPicker', {
      type: 'artist',
      title: 'Your artist name',
    });
    if (artistIds.includes(artistId)) setNotice(DUPLICATE_NOTICE);
    else if (artistId) changeArtists([...artistIds, artistId]);
  }

  function moveArtist(index, offset) {
    const reorderedIds = [...artistIds];
    reorderedIds.splice(index + offset, 0, ...reorderedIds.splice(index, 1));
    changeArtists(reorderedIds);
  }

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text role="heading" variant="section">
          Artist names
        </Text>
        <Text variant="caption" color="textSecondary">
          {artistIds.length} of {LIMITS.featuredArtists}
        </Text>
      </View>
      <Text variant="metadata" color="textSecondary">
        Names you write, play or make things under. They show on your profile in this order.
      </Text>
      {artistIds.length > 0 && (
        <Card style={styles.rows}>
          {artistIds.map((artistId, index) => (
            <ArtistNameRow
              key={artistId}
              artistId={artistId}
              isFirst={index === 0}
              isLast={index === artistIds.length - 1}
              onMove={(offset) => moveArtist(index, offset)}
              onRemove={() => changeArtists(artistIds.filter((id) => id !== artistId))}
            />
          ))}
        </Card>
      )}
      {notice && <Notice icon="information-circle-outline" message={notice} />}
      <Button title="Add artist name" icon="add" variant="tinted" onPress={addArtist} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  rows: { paddingVertical: SPACING.xs, paddingRight: SPACING.sm },
});
