import ScreenFrame from '../../components/frame/ScreenFrame';
import OwnProfileButton from '../../components/people/OwnProfileButton';

export default function NotificationsScreen() {
  return <ScreenFrame title="Notifications" backKind="none" actions={<OwnProfileButton />} />;
}
