import { createStore } from 'zustand/vanilla';

/** Holds the stack of open sheets and dialogs, and the current toast. */
export function createOverlayStore() {
  const store = createStore(() => ({ layers: [], toast: null }));
  let nextId = 0;

  /** Resolves with the value passed to the layer's `close`, or undefined when it is dismissed. */
  function openLayer(renderLayer) {
    return new Promise((resolve) => {
      const id = nextId++;
      const close = (result) => {
        store.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) }));
        resolve(result);
      };
      store.setState(({ layers }) => ({ layers: [...layers, { id, renderLayer, close }] }));
    });
  }

  return {
    ...store,
    openLayer,
    /** `action` is an optional `{ title, onPress }`, such as Undo. */
    showToast: (message, action) => store.setState({ toast: { id: nextId++, message, action } }),
    hideToast: () => store.setState({ toast: null }),
    closeAll: () => store.setState({ layers: [] }),
  };
}
