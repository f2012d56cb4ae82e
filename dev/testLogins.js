export const TEST_PASSWORD = 'twoward-test';

export const TEST_LOGINS = {
  dana: { label: 'Dana', description: 'Shares a plan with Luis', email: 'dana@example.com' },
  luis: { label: 'Luis', description: 'Joined Dana’s plan', email: 'luis@example.com' },
  priya: { label: 'Priya', description: 'Plans alone', email: 'priya@example.com' },
};
