// jest-expo's stub of this module returns empty values.
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA512: 'sha512' },
    digest: async (algorithm: string, data: Uint8Array) =>
      Uint8Array.from(createHash(algorithm).update(data).digest()).buffer,
    randomUUID,
  };
});
