import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {EventIcon} from '../../controls/EventIcon';
import {Label} from '../../controls/Label';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {showSpan} from '../../time/Display';
import {words} from '../../wording';

const ICON = 20;
const LETTER = 8;
const fills = {arrest: colours.paleRed, rearrest: colours.paleRed, rosc: colours.paleGreen, terminated: colours.line};

/** What a phase can be labelled with, the fullest first. Its length is given only where the time in arrest is. */
function labelsOf({kind, from, to}, arrestTime) {
  const [name, length] = [words.summary.phases[kind], showSpan(to - from)];
  return arrestTime === null ? [name] : [`${name} ${length}`, length];
}

/** The icons over the bar, from left to right. Those that would overlap shift a little, or else are left out. */
function placeIcons(moments, xOf, width) {
  const placed = [];
  const wanted = moments.map(({entry, at}) => ({entry, x: Math.max(0, xOf(at) - ICON / 2)})).sort((a, b) => a.x - b.x);
  for (const {entry, x} of wanted) {
    const left = Math.max(Math.min(x, width - ICON), (placed.at(-1)?.left ?? -ICON) + ICON * 0.8, 0);
    if (left - x <= ICON && left <= width - ICON) {
      placed.push({entry, left});
    }
  }
  return placed;
}

/** The case from start to end, in which the time with a pulse shows as a gap in the arrest. */
export const PhaseBar = memo(function Bar({summary: {start, end, phases, events, arrestTime}, width}) {
  const xOf = (instant) => ((instant - start) / (end - start)) * width;
  const drawn = phases
    .map((phase) => ({...phase, to: Math.min(phase.to, end)}))
    .filter(({from, to}) => xOf(to) - xOf(from) >= 1);
  if (drawn.length === 0) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={drawn.map((phase) => labelsOf(phase, arrestTime)[0]).join(', ')}
      testID="phase-bar"
      style={shapes.fill}
    >
      {placeIcons([...events('shock'), ...events('adrenaline')], xOf, width).map(({entry, left}) => (
        <View key={entry.id} style={[styles.icon, {left}]}>
          <EventIcon type={entry.type} size={ICON} />
        </View>
      ))}
      {drawn.map((phase) => {
        const place = {left: xOf(phase.from), width: xOf(phase.to) - xOf(phase.from)};
        const text = labelsOf(phase, arrestTime).find((name) => (name.length + 1) * LETTER <= place.width);
        return (
          <View key={phase.from} style={[styles.phase, place, {backgroundColor: fills[phase.kind]}]}>
            {text && (
              <Label strong dense size={14} lines={1}>
                {text}
              </Label>
            )}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  icon: {position: 'absolute', top: 0},
  phase: {position: 'absolute', bottom: 0, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 4},
});
