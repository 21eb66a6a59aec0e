export function getThankTargetPath({ targetType, targetId }) {
  return `${targetType === 'post' ? 'posts' : 'comments'}/${targetId}`;
}
