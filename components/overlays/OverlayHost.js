import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import Toast from './Toast';

function useCloseOnBack(topLayer) {
  useEffect(() => {
    if (!topLayer || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topLayer.close();
      return true;
    });
    return () => subscription.remove();
  }, [topLayer]);
}

/**
 * Draws sheets, dialogs and toasts over `children`. They are views, not native modals, because iOS
 * cannot present one modal while another is closing.
 */
export default function OverlayHost({ children }) {
  const { overlays, config } = useRuntime();
  const { layers, toast } = useStore(overlays);
  const topLayer = layers.at(-1);
  useCloseOnBack(topLayer);
  useEffect(() => {
    if (topLayer) Keyboard.dismiss();
  }, [topLayer]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={topLayer !== undefined} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {layers.map((layer) => (
        <View
          key={layer.id}
          aria-hidden={layer !== topLayer}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onAccessibilityEscape={() => layer.close()}
        >
          {layer.renderLayer(layer.close)}
        </View>
      ))}
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          action={toast.action}
          durationMs={config.timeouts.toast}
          onHide={overlays.hideToast}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
