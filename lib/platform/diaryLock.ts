/** Resolves once this copy of the app may open the diary's file. A phone runs only one copy. */
export async function holdDiaryLock(_onWaiting: () => void): Promise<void> {}
