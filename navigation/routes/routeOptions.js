/** For editors and pickers. They are cards, since a native modal would cover sheets and toasts. */
export const EDITOR_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };
