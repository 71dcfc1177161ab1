import { AppState } from 'react-native';

function onAppState(isWanted: (state: string) => boolean, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (isWanted(state)) listener();
  });
  return () => subscription.remove();
}

export function onReturnToApp(listener: () => void): () => void {
  return onAppState((state) => state === 'active', listener);
}

export function onLeavingApp(listener: () => void): () => void {
  return onAppState((state) => state !== 'active', listener);
}
