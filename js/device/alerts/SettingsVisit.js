import {AppState} from 'react-native';

/** Calls `open`, which leaves for the system's settings, and resolves when the app is in front again. */
export async function visitSettings(open) {
  let subscription;
  const returned = new Promise((resolve) => {
    subscription = AppState.addEventListener('change', (state) => state === 'active' && resolve());
  });
  try {
    await open();
    await returned;
  } finally {
    subscription.remove();
  }
}
