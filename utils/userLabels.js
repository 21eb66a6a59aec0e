export function getDisplayName(user) {
  return user.deletedAt ? 'deleted user' : user.displayName;
}

export function getInitial(displayName) {
  return (Array.from(displayName.trim())[0] ?? '').toUpperCase();
}
