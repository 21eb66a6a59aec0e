/** The number of leading entries in a list's `previewItemIds`. */
export const LIST_PREVIEW_SIZE = 4;

/** The gap between consecutive positions. It can be halved 32 times before it is exhausted. */
export const LIST_POSITION_STEP = 2 ** 32;
