/** Fixed when the app is built, and kept without a closing slash. */
export const backendUrl = (process.env.EXPO_PUBLIC_BACKEND_URL ?? '').trim().replace(/\/+$/, '');
