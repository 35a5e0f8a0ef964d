import Share from 'react-native-share';

/**
 * Offers the files, and resolves false if dismissed. React Native's own `Share` sends no file on Android.
 * One file goes as `url`, because `urls` lists only the apps that accept several.
 */
export async function openShareSheet(uris) {
  const files = uris.length === 1 ? {url: uris[0]} : {urls: uris};
  const {success} = await Share.open({...files, type: 'application/json', failOnCancel: false});
  return success;
}
