import {never} from './Answers';

/**
 * The native sides of the share sheets. `offers` holds, for each sheet opened, the `[{name, text}]` in it, and `types`
 * what Android was told that they are. `answer` is 'shared', 'dismissed', 'failed', 'never', or a promise of whether
 * it was shared. Android's answer is that of the chosen app, and a mail app's is "cancelled" whatever it did.
 */
export function createSheet(disk) {
  const sheet = {answer: 'shared', offers: [], types: []};

  function open(uris) {
    if (sheet.answer === 'failed') {
      return Promise.reject(new Error('not_available'));
    }
    const targets = uris.map((uri) => decodeURIComponent(new URL(uri).pathname));
    sheet.offers.push(
      [...disk.files]
        .filter(([path]) => targets.some((target) => `${path}/`.startsWith(`${target}/`)))
        .map(([path, bytes]) => ({name: path.split('/').pop(), text: bytes.toString()})),
    );
    if (typeof sheet.answer !== 'string') {
      return sheet.answer;
    }
    return sheet.answer === 'never' ? never() : Promise.resolve(sheet.answer === 'shared');
  }

  sheet.iosNative = {
    showShareActionSheetWithOptions: ({url}, onFailure, onSuccess) => open([url]).then(onSuccess, onFailure),
  };
  sheet.androidNative = {
    getConstants: () => ({}),
    isBase64File: async (uri) => uri.startsWith('data:'),
    async open({url, urls = [url], type}) {
      sheet.types.push(type);
      await open(urls);
      return {success: false, message: 'CANCELED'};
    },
  };
  return sheet;
}
