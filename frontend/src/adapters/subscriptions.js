/** React Native's subscriptions have a `remove`; our adapters give a plain function that stops. */
export const stopOf = (subscription) => () => subscription.remove();
