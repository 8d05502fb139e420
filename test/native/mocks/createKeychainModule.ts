interface ServiceOptions {
  service: string;
}

/** react-native-keychain's native module, in memory. */
export function createKeychainModule() {
  const passwordsByService = new Map<string, string>();
  return {
    passwordsByService,
    getSupportedBiometryType: jest.fn(),
    getGenericPasswordForOptions: jest.fn(
      async ({ service }: ServiceOptions) =>
        passwordsByService.has(service) && { password: passwordsByService.get(service) },
    ),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }: ServiceOptions, _account: string, password: string) => {
        passwordsByService.set(service, password);
        return { service };
      },
    ),
    async resetGenericPasswordForOptions({ service }: ServiceOptions) {
      passwordsByService.delete(service);
      return true;
    },
  };
}
