export function createFakeBiometricStorage() {
  let storedSecret = null;
  return {
    isAvailable: () => true,
    getSecret: async () => storedSecret,
    setSecret: async (secret) => void (storedSecret = secret),
    deleteSecret: async () => void (storedSecret = null),
  };
}
