/** The app's fake and the web's fake authorize the same Apple Account. */
export const APPLE_TEST_USER = {
  sub: 'apple-test-user',
  email: 'apple@example.com',
  firstName: 'Apple',
  lastName: 'Tester',
};
export type AppleUser = typeof APPLE_TEST_USER;
