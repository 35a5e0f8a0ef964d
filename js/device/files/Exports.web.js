import {isAppleTouch} from '../AppleTouch.web';
import {pause} from '../Pause';
import {deliveryBy} from './Delivery';
import {mediaTypeOf} from './MediaType';

// Browsers drop downloads that start in the same instant, and fetch a download's address some time after the click.
const DOWNLOAD_GAP_MS = 250;
const ADDRESS_LIFE_MS = 60000;
// InvalidStateError answers a tap made while a share sheet is still open.
const nothingShared = ['AbortError', 'InvalidStateError'];

async function download(files) {
  for (const [index, file] of files.entries()) {
    if (index > 0) {
      await pause(DOWNLOAD_GAP_MS);
    }
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), {href, download: file.name}).click();
    setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
  }
  return {handedOver: Promise.resolve(true)};
}

async function openShareSheet(files) {
  try {
    await navigator.share({files});
    return true;
  } catch (error) {
    if (nothingShared.includes(error.name)) {
      return false;
    }
    throw error;
  }
}

/**
 * Downloads `[{name, text}]`, and resolves as on a device. An iPad or iPhone gets the share sheet, because from its
 * home screen a download can save nothing or leave no way back; call this within seconds of a tap. Chrome's sheet
 * refuses JSON.
 */
export function deliverFiles(texts) {
  const files = texts.map(({name, text}) => new File([text], name, {type: mediaTypeOf(name)}));
  return isAppleTouch && navigator.canShare?.({files}) ? deliveryBy(openShareSheet(files)) : download(files);
}
