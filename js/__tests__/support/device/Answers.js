/** A promise that never settles, as a native call that is never answered. */
export const never = () => new Promise(() => {});

/** An error as a native module's rejection carries it. */
export const nativeError = (code, message = code) => Object.assign(new Error(message), {code});

/** The two calls that NativeEventEmitter expects of a module. */
export const emitterCalls = {addListener() {}, removeListeners() {}};
