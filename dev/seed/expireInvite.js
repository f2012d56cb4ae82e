import { EMULATOR_PORTS, PROJECT_ID } from '../emulatorClients';

/** Moves an invite's `expiresAt` into the past, as the Firestore emulator's administrator. */
export async function expireInvite(inviteId) {
  const documentsUrl = `http://127.0.0.1:${EMULATOR_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const expiresAt = Date.UTC(2026, 11, 31, 12);
  const response = await fetch(
    `${documentsUrl}/invites/${inviteId}?updateMask.fieldPaths=expiresAt`,
    {
      method: 'PATCH',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ fields: { expiresAt: { integerValue: expiresAt } } }),
    },
  );
  if (!response.ok) throw new Error(`Updating invite ${inviteId} returned ${response.status}`);
}
