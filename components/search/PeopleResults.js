import { useCallback } from 'react';

import { useExploreSection } from '../../hooks/explore/useExplore';
import { useInviteFriends } from '../../hooks/links/useInviteFriends';
import { usePeopleSearch } from '../../hooks/search/usePeopleSearch';
import UserRow from '../people/UserRow';
import { UserRowSkeleton } from '../states/Skeletons';
import SearchResultList from './SearchResultList';

/** The members who match `text`, or those worth following while `text` is empty. */
export default function PeopleResults({ text, onOpen }) {
  const results = usePeopleSearch(text);
  const suggestions = useExploreSection('people');
  const inviteFriends = useInviteFriends();
  const renderRow = useCallback((id) => <UserRow userId={id} onOpen={onOpen} />, [onOpen]);
  return (
    <SearchResultList
      query={text === '' ? suggestions : results}
      text={text}
      suggestionsTitle="People to follow"
      renderRow={renderRow}
      RowSkeleton={UserRowSkeleton}
      empty={{
        icon: 'people-outline',
        title: text === '' ? 'Find your people' : 'Nobody found',
        message: 'Search by name or handle, or invite someone who isn’t here yet.',
        action: { title: 'Invite friends', onPress: inviteFriends },
      }}
    />
  );
}
