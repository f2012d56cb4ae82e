export const TEST_PASSWORD = 'twoward-test';

/** Dana and Luis share a plan; Priya plans alone. */
export const TEST_LOGINS = {
  dana: { label: 'Dana', email: 'dana@example.com' },
  luis: { label: 'Luis', email: 'luis@example.com' },
  priya: { label: 'Priya', email: 'priya@example.com' },
};
