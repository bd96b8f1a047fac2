import { AppState } from 'react-native';

export const appState = {
  isActive: () => AppState.currentState === 'active',

  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
