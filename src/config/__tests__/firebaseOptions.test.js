import { readFirebaseOptions } from '../firebaseOptions';

function setVariables({ apiKey = '', projectId = '', appId = '' }) {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = apiKey;
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = projectId;
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = appId;
}

test('reads the options from the environment', () => {
  const options = { apiKey: 'key', projectId: 'project', appId: 'app' };
  setVariables(options);
  expect(readFirebaseOptions()).toEqual(options);
});

test('names every missing variable', () => {
  setVariables({ projectId: 'project' });
  expect(readFirebaseOptions).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.');
});
