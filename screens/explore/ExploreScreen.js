import ScreenFrame from '../../components/frame/ScreenFrame';
import OwnProfileButton from '../../components/people/OwnProfileButton';

export default function ExploreScreen() {
  return <ScreenFrame title="Explore" backKind="none" actions={<OwnProfileButton />} />;
}
