import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../constants/layout';
import { usePalette } from '../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  plain: { foreground: 'textSecondary' },
  header: { background: 'headerControl', border: 'headerControlBorder', foreground: 'onPrimary' },
  tinted: { background: 'tint', foreground: 'link' },
  primary: { background: 'button', foreground: 'onPrimary' },
};

/** A round 44-point button. `children` replaces the icon. */
export default function IconButton({ icon, variant = 'plain', style, children, ...props }) {
  const palette = usePalette();
  const { background, border, foreground } = VARIANTS[variant];
  const colors = {
    backgroundColor: palette[background],
    borderColor: palette[border] ?? 'transparent',
  };
  return (
    <Touchable style={[styles.button, colors, style]} {...props}>
      {children ?? <Icon name={icon} size={22} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
