/** Only a browser has a Print of its own. */
export const offerToPagePrint = () => () => {};
