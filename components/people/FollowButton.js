import { useFollow } from '../../hooks/useToggles';
import { playLightHaptic } from '../../utils/haptics';
import Button from '../Button';

export default function FollowButton({ user, ...props }) {
  const { isFollowed, isDisabled, toggle } = useFollow(user.id);
  const title = isFollowed ? 'Unfollow' : 'Follow';

  function handlePress() {
    playLightHaptic();
    toggle();
  }

  return (
    <Button
      title={title}
      label={`${title} ${user.displayName}`}
      variant={isFollowed ? 'tinted' : 'primary'}
      isDisabled={isDisabled}
      onPress={handlePress}
      {...props}
    />
  );
}
