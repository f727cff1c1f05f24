/** A `Connectivity` whose state a test changes with `setIsConnected`. */
export function createTestConnectivity(isInitiallyConnected: boolean) {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = isInitiallyConnected;
  return {
    isConnected: async () => isConnected,
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setIsConnected(value: boolean) {
      isConnected = value;
      for (const listener of listeners) listener(value);
    },
  };
}
