import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { POST_KIND_LABELS } from '../../constants/postKinds';
import { TEXT_VARIANTS } from '../../constants/typography';
import { LIMITS } from '../../functions/shared/limits';
import { useOwnUser } from '../../hooks/useEntities';
import Card from '../Card';
import UserSummary from '../people/UserSummary';
import KindTag from '../posts/KindTag';
import DraftTextField from './DraftTextField';
import ItemField from './ItemField';

/** The post's fields, laid out as its card will be. */
export default function DraftCard({ control, kind, isItemLocked }) {
  const user = useOwnUser();
  const { notePlaceholder } = POST_KIND_LABELS[kind];
  const isRequest = kind === 'request';
  const itemField = <ItemField control={control} isOptional={isRequest} isLocked={isItemLocked} />;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.author}>
          <UserSummary user={user} />
        </View>
        <KindTag kind={kind} />
      </View>
      {isRequest ? (
        <DraftTextField
          control={control}
          name="topic"
          label="Topic"
          placeholder="Topic (optional)"
          characterLimit={LIMITS.requestTopic}
          submitBehavior="blurAndSubmit"
          style={styles.topic}
        />
      ) : (
        itemField
      )}
      <DraftTextField
        control={control}
        name="note"
        label="Note"
        placeholder={notePlaceholder}
        characterLimit={LIMITS.postNote}
        style={styles.note}
      />
      {isRequest && itemField}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  author: { flex: 1 },
  topic: { ...TEXT_VARIANTS.title, minHeight: TOUCH_TARGET },
  note: { minHeight: 88, maxHeight: 220, lineHeight: 22 },
});
