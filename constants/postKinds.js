/** `tag` marks a card. `composeLabel` and `notePlaceholder` appear in Compose. */
export const POST_KIND_LABELS = {
  post: {
    title: 'Post',
    composeLabel: 'Post',
    notePlaceholder: 'What made it stay with you? (optional)',
  },
  suggestion: {
    title: 'Suggestion',
    composeLabel: 'Suggest',
    notePlaceholder: 'Why will they like it? (optional)',
    tag: { icon: 'gift-outline', title: 'Suggests' },
  },
  request: {
    title: 'Request',
    composeLabel: 'Ask',
    notePlaceholder: 'What are you in the mood for?',
    tag: { icon: 'help-circle-outline', title: 'Asks' },
  },
};
