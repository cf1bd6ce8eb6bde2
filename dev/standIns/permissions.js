export function createPermissions(phone) {
  const statusOf = (kind) => phone.getState().permissions[kind];

  const userAnswers = (kind) =>
    new Promise((resolve) => {
      phone.setState({ prompt: kind });
      const stop = phone.watch(
        (state) => state.prompt,
        () => resolve(stop()),
      );
    });

  return {
    check: async (kind) => statusOf(kind),

    /** As on a phone, the user is asked once. After that only Settings changes the answer. */
    async request(kind) {
      if (statusOf(kind) !== 'undetermined') return statusOf(kind);
      const answer = phone.getState().answers[kind];
      if (answer === 'ask') await userAnswers(kind);
      else phone.setPermission(kind, answer);
      return statusOf(kind);
    },

    subscribe: (listener) =>
      phone.watch(
        (state) => state.permissions,
        () => listener(),
      ),

    openSettings: async () => phone.setState({ settingsOpen: true }),
  };
}
