import { getAuth } from 'firebase-admin/auth';

export function createAuthContext(context) {
  return { ...context, auth: getAuth() };
}
