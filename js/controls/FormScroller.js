import {KeyboardAvoidingView} from 'react-native';
import {RevealingScroller} from '../device/reveal';
import {useLayout} from '../theme/Layout';
import {shapes} from '../theme/Shapes';

/** Scrolls a screen's fields, and keeps them clear of the keyboard. */
export function FormScroller({contentStyle, children}) {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useLayout().insets.top} style={shapes.fill}>
      <RevealingScroller
        keyboardShouldPersistTaps="always"
        keyboardDismissMode="interactive"
        contentContainerStyle={contentStyle}
      >
        {children}
      </RevealingScroller>
    </KeyboardAvoidingView>
  );
}
