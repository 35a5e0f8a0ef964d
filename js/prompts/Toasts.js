import {create} from 'zustand';

/** The latest message, or null. */
export const useMessage = create(() => null);

const show = (message) => useMessage.setState(message, true);

/** Shows a line for a few seconds. Touches pass through it. */
export const tell = (text, {testID = 'message'} = {}) => show({type: 'passing', text, testID});

/** As `tell`, in the banner's place, where it covers no tile of the Live panel. */
export const tellClearOfTiles = (text) => show({type: 'band', text, testID: 'message'});

/** Shows a message until it is dismissed. */
export const tellUntilDismissed = (text) => show({type: 'standing', text});

/** Takes away any message that could cover a tile. */
export const dropMessage = () => useMessage.getState()?.type !== 'band' && show(null);
