/** Whether this is an iPad or iPhone, where every browser is Safari's engine. An iPad's user agent says "Macintosh". */
export const isAppleTouch = 'standalone' in navigator && navigator.maxTouchPoints > 0;

/** Whether this is their home-screen app on a system before 18.4, which is the first to have `Iterator`. */
export const isEarlyHomeScreen = isAppleTouch && navigator.standalone && !('Iterator' in window);
