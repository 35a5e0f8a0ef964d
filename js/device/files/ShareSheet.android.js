import Share from 'react-native-share';

/**
 * Offers the files, and resolves true when the sheet closes: Android answers a sent email exactly as it does a
 * dismissal. React Native's own `Share` sends no file here. One file goes as `url`, because `urls` lists only the apps
 * that accept several.
 */
export async function openShareSheet({uris, type}) {
  const files = uris.length === 1 ? {url: uris[0]} : {urls: uris};
  await Share.open({...files, type, failOnCancel: false});
  return true;
}
