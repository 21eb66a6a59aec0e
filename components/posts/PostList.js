import PagedList from '../PagedList';
import { PostCardSkeleton } from '../states/Skeletons';
import PostCard from './PostCard';

const renderPostCard = (postId) => <PostCard postId={postId} />;

export default function PostList(props) {
  return <PagedList renderRow={renderPostCard} RowSkeleton={PostCardSkeleton} {...props} />;
}
