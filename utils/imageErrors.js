import { MAX_PICKED_MEGABYTES } from '../functions/shared/images';
import { describeError } from './errors';

/** Has the shape of a callable's refusal, so that `describeError` handles both. */
export class ImageError extends Error {
  constructor({ code = 'invalid-argument', message, ...details }) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

// Repeating the upload cannot fix any of these.
const SELECTION_MESSAGES = {
  'photo-access': 'Allow photo access in Settings to add an image',
  'image-size': `That image is too large. Choose one of ${MAX_PICKED_MEGABYTES} MB or less.`,
  'image-format': 'That kind of file can’t be used. Choose a JPEG or PNG image.',
  'image-unreadable': 'That image couldn’t be opened. Choose another one.',
};

export function describeImageError(error) {
  return describeError(error, SELECTION_MESSAGES);
}

export function isSelectionError(error) {
  return error.details?.reason in SELECTION_MESSAGES;
}

export function isPhotoAccessError(error) {
  return error.details?.reason === 'photo-access';
}
