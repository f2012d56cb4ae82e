// Run by `npm run dev`, after the emulators have started empty.
import { TEST_LOGINS } from '../testLogins';
import { seedCouple, seedPlan } from './index';
import { DANA, LUIS, PRIYA } from './samples';

async function seedTestLogins() {
  const { dana, luis, priya } = TEST_LOGINS;
  await seedCouple({ ...DANA, email: dana.email }, { ...LUIS, email: luis.email });
  await seedPlan({ ...PRIYA, email: priya.email });
}

seedTestLogins();
