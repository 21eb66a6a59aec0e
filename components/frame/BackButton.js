import { useNavigation } from '@react-navigation/native';

import IconButton from '../IconButton';

const KINDS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

export default function BackButton({ kind = 'back' }) {
  const navigation = useNavigation();
  return <IconButton variant="header" {...KINDS[kind]} onPress={() => navigation.goBack()} />;
}
