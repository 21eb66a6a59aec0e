import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { PAGE_SIZE } from '../../functions/shared/limits';
import PagedList from '../PagedList';
import SectionHeader from '../SectionHeader';
import { ItemRowSkeleton } from '../states/Skeletons';
import CreateItemRow from './CreateItemRow';

const NO_RESULTS = {
  icon: 'search-outline',
  title: 'Nothing found',
  message: 'Check the spelling, or be the first to add it.',
};
const NO_SUGGESTIONS = {
  icon: 'sparkles-outline',
  title: 'Nothing here yet',
  message: 'Everything on Foyer is added by its members.',
};

/**
 * A PagedList of the results for `text`, or of suggestions under `suggestionsTitle` while it is
 * empty. With `onCreate`, results end with "Create new item". That row comes first instead above
 * suggestions, and where further pages would keep pushing it out of reach.
 */
export default function SearchResultList({
  query,
  text,
  suggestionsTitle,
  onCreate,
  ...listProps
}) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text]);
  const isSuggesting = text === '';
  const isCreateFirst = isSuggesting || query.rows.length >= PAGE_SIZE;
  const createRow = onCreate && <CreateItemRow text={text} onPress={onCreate} />;
  return (
    <PagedList
      query={query}
      listRef={listRef}
      RowSkeleton={ItemRowSkeleton}
      rowGap={SPACING.md}
      empty={isSuggesting ? NO_SUGGESTIONS : NO_RESULTS}
      endMessage={null}
      isStateCompact
      header={
        <>
          {isCreateFirst && createRow}
          {isSuggesting && query.rows.length > 0 && <SectionHeader title={suggestionsTitle} />}
        </>
      }
      footer={!isCreateFirst && createRow}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md },
});
