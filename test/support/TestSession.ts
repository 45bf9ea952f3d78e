export const TEST_SESSION = {
  token: 'test-token',
  userId: '0b0e7c1e-6d0c-4a53-9f43-2f1d7a1c9e70',
  email: 'site@example.com',
};
