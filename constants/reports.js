/** What members call each report `targetType`. */
export const REPORT_TARGET_NOUNS = {
  post: 'post',
  comment: 'comment',
  user: 'member',
  message: 'message',
  list: 'list',
  item: 'item',
};

export const REPORT_REASONS = {
  error: { title: 'Wrong details', description: 'A mistake in the title, creator, date or link' },
  spam: { title: 'Spam', description: 'Adverts, scams or the same thing over and over' },
  harassment: { title: 'Harassment', description: 'Bullying or unwanted contact' },
  hate: { title: 'Hate', description: 'Attacks on people for who they are' },
  sexual: { title: 'Sexual content', description: 'Explicit or exploitative material' },
  violence: { title: 'Violence', description: 'Threats, or encouraging harm' },
  impersonation: { title: 'Impersonation', description: 'Pretending to be someone else' },
  other: { title: 'Something else', description: 'Tell us more below' },
};
