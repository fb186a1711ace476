/** A position source that gives a fix only when the test sends one. */
export function createFakePosition() {
  const watches = new Set();

  return {
    access: jest.fn(async () => 'ready'),
    lastFix: jest.fn(async () => null),
    watch: jest.fn(async (accuracy, onFix) => {
      const watch = { accuracy, onFix };
      watches.add(watch);
      return () => watches.delete(watch);
    }),
    watching: () => [...watches].map(({ accuracy }) => accuracy),
    send({ lat, lng, accuracyMetres = 30 }) {
      for (const { onFix } of watches) onFix({ lat, lng, accuracyMetres });
    },
  };
}
