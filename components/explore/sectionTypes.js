import ListCard from '../lists/ListCard';
import UserRow from '../people/UserRow';
import PostCard from '../posts/PostCard';
import EventCard from './EventCard';

/** Explore shows `previewCount` rows of a section. With more, "See all" opens `routeName`. */
export const SECTION_TYPES = {
  popular: { title: 'Popular this week', previewCount: 10, routeName: 'PopularItems' },
  events: {
    title: 'Coming up',
    previewCount: 2,
    routeName: 'UpcomingEvents',
    renderRow: (itemId) => <EventCard itemId={itemId} />,
  },
  lists: {
    title: 'Lists to explore',
    previewCount: 2,
    routeName: 'ExploreSection',
    renderRow: (listId) => <ListCard listId={listId} isOwnerShown />,
  },
  requests: {
    title: 'Open requests',
    previewCount: 2,
    routeName: 'OpenRequests',
    renderRow: (postId) => <PostCard postId={postId} />,
  },
  people: {
    title: 'People to follow',
    previewCount: 5,
    routeName: 'ExploreSection',
    renderRow: (userId) => <UserRow userId={userId} />,
  },
};
