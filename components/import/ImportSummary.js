import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import { useCanWrite } from '../../hooks/useAccount';
import { describeImportError, describeRowIssue } from '../../utils/import/importMessages';
import { formatQuantity } from '../../utils/text';
import Button from '../Button';
import Card from '../Card';
import SectionHeader from '../SectionHeader';
import Text from '../Text';
import FactList from './FactList';
import ImportHeadline from './ImportHeadline';
import { ImportActions } from './ImportLayout';

function renderIssue({ item }) {
  const { title, reason, source } = describeRowIssue(item);
  return (
    <Card accessible style={styles.issue}>
      <Text variant="rowTitle" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="metadata">{reason}</Text>
      <Text variant="caption" color="textSecondary">
        {source}
      </Text>
    </Card>
  );
}

function listFacts({ saveCount, listCount, listEntryCount, existingCount }) {
  return [
    saveCount > 0 && {
      icon: 'bookmark-outline',
      title: `${formatQuantity(saveCount, 'item')} added to Saved`,
      detail: 'Open one to post it or suggest it to someone.',
    },
    listCount > 0 && {
      icon: 'list-outline',
      title: `${formatQuantity(listEntryCount, 'item')} added to ${formatQuantity(listCount, 'list')}`,
      detail: 'New lists are private until you change that.',
    },
    existingCount > 0 && {
      icon: 'checkmark-done-outline',
      title: `${formatQuantity(existingCount, 'item')} already there`,
      detail: 'Nothing was added twice.',
    },
  ];
}

/** `results` comes from `summarizeResults`. With `onResume`, the import stopped before its end. */
export default function ImportSummary({ file, works, results, error, onResume, onChooseFile }) {
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const { entries, lists, skippedRows, adjustedRows } = file.library;
  const issues = useMemo(
    () => [...skippedRows, ...results.skippedRows, ...adjustedRows],
    [skippedRows, results.skippedRows, adjustedRows],
  );
  const remainingRows = formatQuantity(file.rowCount - results.processedCount, 'row');
  const routeName = entries.length === 0 && lists.length > 0 ? 'Lists' : 'Saved';
  const openLibrary = () => navigation.popTo(routeName);
  return (
    <>
      <FlashList
        data={issues}
        renderItem={renderIssue}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ImportHeadline
              works={works}
              title={onResume ? 'Import stopped' : 'Import finished'}
              message={onResume ? `${remainingRows} to go. What arrived stays.` : file.name}
            />
            <FactList facts={listFacts(results)} />
            {issues.length > 0 && <SectionHeader title="Skipped or changed" />}
          </View>
        }
      />
      <ImportActions errorMessage={error && describeImportError(error)}>
        {onResume ? (
          <Button title="Continue import" size="large" isDisabled={!canWrite} onPress={onResume} />
        ) : (
          <Button title={`Open ${routeName}`} size="large" onPress={openLibrary} />
        )}
        <Button title="Import another file" variant="plain" onPress={onChooseFile} />
      </ImportActions>
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER },
  header: { gap: SPACING.lg },
  issue: { gap: 2, marginBottom: SPACING.sm },
});
