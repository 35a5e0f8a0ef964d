import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {RevealingScroller} from '../device/reveal';
import {ask} from '../prompts/Questions';
import {colours} from '../theme/Colours';
import {useLayout} from '../theme/Layout';
import {shapes} from '../theme/Shapes';
import {words} from '../wording';
import {Banner} from './Banner';
import {useDismissal} from './Dismissal';
import {Label} from './Label';
import {IconButton} from './Pill';
import {Scrim} from './Scrim';

const discardQuestion = {
  title: words.common.discardTitle,
  confirm: words.common.discard,
  cancel: words.common.keepEditing,
  danger: true,
};

/**
 * A pop-up over a dark scrim, between whatever stands `above` it and the banner, neither of which is darkened. Its
 * button, the scrim, Back and Escape close it, after a question if something in it has `changed`. `status` stands
 * beside the title. `footer` stays in view while the children scroll.
 */
export function Sheet({title, status, above, maxWidth = 680, changed, focused = true, onClose, footer, children}) {
  const {insets, phone, landscape, railWidth} = useLayout();
  const dismiss = async () => (!changed || (await ask(discardQuestion))) && onClose();
  const modalProps = useDismissal(title, dismiss, {enabled: focused});
  const margin = phone ? 8 : 20;
  const clear = {
    paddingTop: (above ? 0 : insets.top) + (phone && landscape ? 4 : margin),
    paddingBottom: phone ? 4 : margin,
    paddingLeft: margin + insets.left,
    paddingRight: margin + insets.right,
  };
  const besideRail = phone
    ? {paddingLeft: insets.left, paddingRight: insets.right}
    : {paddingLeft: insets.left, marginRight: railWidth + insets.right};
  return (
    <View style={shapes.fill}>
      <Scrim onTap={dismiss} />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        {above && (
          <View role="banner" style={[styles.lit, besideRail, {paddingTop: insets.top}]}>
            {above}
          </View>
        )}
        <View style={[styles.layer, styles.place, clear]}>
          <View {...modalProps} style={[styles.sheet, {maxWidth}]}>
            <View style={[styles.head, phone && styles.narrowHead]}>
              <Label strong dense role="heading" aria-level={2} size={20} lines={1} style={shapes.shrink}>
                {title}
              </Label>
              {status}
              <View style={shapes.fill} />
              <IconButton
                icon="close"
                name={words.common.close}
                testID={focused ? 'go-back' : undefined}
                onTap={dismiss}
              />
            </View>
            <RevealingScroller
              keyboardShouldPersistTaps="always"
              contentContainerStyle={[styles.body, phone && styles.narrow]}
            >
              {children}
            </RevealingScroller>
            {footer && (
              <View style={[shapes.ruled, styles.footer, phone && styles.narrow, phone && landscape && styles.low]}>
                {footer}
              </View>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
      {focused && (
        <View role="contentinfo" style={[styles.lit, besideRail, {paddingBottom: insets.bottom}]}>
          <Banner />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lit: {backgroundColor: colours.page},
  layer: {flex: 1, pointerEvents: 'box-none'},
  place: {alignItems: 'center'},
  sheet: {width: '100%', flexShrink: 1, backgroundColor: colours.page, borderRadius: 22, overflow: 'hidden'},
  head: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 20, paddingRight: 8, paddingTop: 4},
  body: {gap: 14, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 16},
  narrowHead: {paddingLeft: 12},
  narrow: {paddingHorizontal: 12},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 10,
    paddingHorizontal: 20,
    paddingVertical: 10,
  },
  low: {paddingVertical: 4},
});
