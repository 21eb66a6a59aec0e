export const POST_ROUTES = [];
