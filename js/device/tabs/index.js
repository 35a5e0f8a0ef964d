/** A native app runs once, so it is the writer from launch. See index.web.js for the contract. */
export function claimWriter({onGranted}) {
  onGranted();
}

/** There is no other writer to take over from. */
export const takeOver = async () => false;

/** Always true. */
export const isWriter = () => true;
