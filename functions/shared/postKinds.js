export const POST_KINDS = ['post', 'suggestion', 'request'];
