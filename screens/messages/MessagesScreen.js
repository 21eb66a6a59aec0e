import ScreenFrame from '../../components/frame/ScreenFrame';
import OwnProfileButton from '../../components/people/OwnProfileButton';

export default function MessagesScreen() {
  return <ScreenFrame title="Messages" backKind="none" actions={<OwnProfileButton />} />;
}
