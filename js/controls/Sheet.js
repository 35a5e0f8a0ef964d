import {KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {colours} from '../theme/Colours';
import {useLayout} from '../theme/Layout';
import {shapes} from '../theme/Shapes';
import {words} from '../wording';
import {useDismissal} from './Dismissal';
import {Label} from './Label';
import {IconButton} from './Pill';
import {ask} from './Questions';

const discardQuestion = {
  title: words.common.discardTitle,
  confirm: words.common.discard,
  cancel: words.common.keepEditing,
  danger: true,
};

/**
 * A pop-up over a dark scrim that starts `top` points down the window. Its button, the scrim, Back and Escape close it,
 * after a question if it is `dirty` with typed text. All but the button, which is seldom hit by accident, also ask if
 * something else has `changed`. `footer` stays in view while the children scroll.
 */
export function Sheet({
  title,
  tag,
  top = 0,
  maxWidth = 680,
  dirty,
  changed,
  focused = true,
  onClose,
  footer,
  children,
}) {
  const {insets, phone, railWidth} = useLayout();
  const closeUnless = (asks) => async () => (!asks || (await ask(discardQuestion))) && onClose();
  const dismiss = closeUnless(dirty || changed);
  const modalProps = useDismissal(title, dismiss, {enabled: focused});
  const margin = phone ? 8 : 20;
  const clear = {
    paddingTop: margin + Math.max(top, insets.top),
    paddingBottom: margin + insets.bottom,
    paddingLeft: margin + insets.left,
    paddingRight: margin + insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={shapes.fill}>
      <Pressable aria-hidden tabIndex={-1} testID="scrim" onPress={dismiss} style={StyleSheet.absoluteFill}>
        <View
          style={[styles.scrim, styles.besideClocks, {height: top, width: railWidth && railWidth + insets.right}]}
        />
        <View style={[styles.scrim, shapes.fill]} />
      </Pressable>
      <View style={[styles.place, clear]}>
        <View {...modalProps} style={[styles.sheet, {maxWidth}]}>
          <View style={[styles.head, phone && styles.narrowHead]}>
            <Label strong role="heading" aria-level={2} size={20} lines={1} style={shapes.shrink}>
              {title}
            </Label>
            {tag}
            <View style={shapes.fill} />
            <IconButton
              icon="close"
              name={words.common.close}
              testID={focused ? 'go-back' : undefined}
              onTap={closeUnless(dirty)}
            />
          </View>
          <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={[styles.body, phone && styles.narrow]}>
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, phone && styles.narrow]}>{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: colours.scrim},
  besideClocks: {alignSelf: 'flex-end'},
  place: {flex: 1, alignItems: 'center', pointerEvents: 'box-none'},
  sheet: {width: '100%', flexShrink: 1, backgroundColor: colours.page, borderRadius: 22, overflow: 'hidden'},
  head: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 20, paddingRight: 8, paddingTop: 4},
  body: {gap: 14, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 16},
  narrowHead: {paddingLeft: 12},
  narrow: {paddingHorizontal: 12},
  footer: {
    borderTopWidth: 1,
    borderTopColor: colours.line,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 10,
    paddingHorizontal: 20,
    paddingVertical: 10,
  },
});
