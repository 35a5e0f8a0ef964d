/** The props for a View that takes no input while another covers it. Gestures can pass through a clear cover. */
export const beneathCover = {pointerEvents: 'none'};
