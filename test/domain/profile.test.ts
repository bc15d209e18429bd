import { getGreetingName } from '@/domain/profile';

it.each([
  ['Meera Joshi', 'Meera'],
  ['Dr. Anita Rao', 'Anita'],
  ['K S Chithra', 'Chithra'],
  ['Om Prakash', 'Om'],
])('getGreetingName returns the given name of %j', (displayName, expectedName) => {
  expect(getGreetingName(displayName)).toBe(expectedName);
});
