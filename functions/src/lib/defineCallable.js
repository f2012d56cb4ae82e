import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { REFUSAL_REASONS } from '../../shared/refusalReasons.js';
import { createRefusal } from './refusal.js';

/**
 * Defines a callable that requires a signed-in caller and input that matches `inputShape`.
 * `handleCall` receives the parsed input and the caller's `{ uid, token }`.
 */
export function defineCallable(inputShape, handleCall) {
  const inputSchema = z.strictObject(inputShape);

  return onCall(async (request) => {
    if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no ID token.');

    const input = inputSchema.safeParse(request.data ?? {});
    if (!input.success) {
      const fields = input.error.issues.map((issue) => issue.path.join('.'));
      throw createRefusal(REFUSAL_REASONS.invalidInput, { fields });
    }
    return (await handleCall(input.data, request.auth)) ?? {};
  });
}
