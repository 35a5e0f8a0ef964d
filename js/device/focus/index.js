/** Returns the props for a sheet or dialog that keep a screen reader inside it and let its escape gesture close it. */
export const useModalProps = (onDismiss) => ({accessibilityViewIsModal: true, onAccessibilityEscape: onDismiss});
