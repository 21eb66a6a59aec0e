export function toProfileFormValues({
  displayName,
  bio,
  photoUrl,
  thumbnailUrl,
  featuredArtistIds,
}) {
  const photo = photoUrl ? { url: photoUrl, thumbnailUrl } : null;
  return { displayName, bio, photo, featuredArtistIds };
}

/** Converts the values of either profile form to the fields of the user document. */
export function toProfileFields({ photo, ...values }) {
  return { ...values, photoUrl: photo?.url ?? null, thumbnailUrl: photo?.thumbnailUrl ?? null };
}
