import { useOwnUser } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import Touchable from '../Touchable';
import Avatar from './Avatar';

export default function OwnProfileButton() {
  const user = useOwnUser();
  const openScreen = useOpenScreen();
  return (
    <Touchable label="Your profile" onPress={() => openScreen('Profile', { userId: user.id })}>
      <Avatar user={user} />
    </Touchable>
  );
}
