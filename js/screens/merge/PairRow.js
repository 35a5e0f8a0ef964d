import {memo} from 'react';
import {EventIcon} from '../../controls/EventIcon';
import {compareText} from '../../record/Instants';
import {gapOf} from '../../record/merge/Pairs';
import {showClock} from '../../time/Display';
import {words} from '../../wording';
import {detailOf} from '../common/parts/Naming';
import {recorderName} from './RecorderNames';
import {Side, SideBySide} from './SideBySide';

/** The entries that look like one event. A tap chooses the one to keep, or says that they are separate events. */
export const PairRow = memo(function Row({item: pair, view: {clock24h}, onChoose}) {
  const {key, type, entries, doubt, keptId, isParted} = pair;
  const named = entries
    .map((entry) => ({entry, name: recorderName(entry)}))
    .sort((a, b) => compareText(b.name, a.name));
  return (
    <SideBySide
      testID="pair-row"
      icon={<EventIcon type={type} size={24} />}
      title={words.events[type]}
      remark={words.pairs.remark(gapOf(entries), doubt)}
    >
      {named.map(({entry, name}) => (
        <Side
          key={entry.id}
          testID="pair-keep"
          name={name}
          selected={entry.id === keptId}
          onTap={() => onChoose('pairs', key, entry.id)}
        >
          {[showClock(entry.at, clock24h), detailOf(entry)].filter(Boolean).join(' · ')}
        </Side>
      ))}
      <Side
        testID="pair-both"
        name={words.pairs.both(entries.length)}
        selected={isParted}
        onTap={() => onChoose('pairs', key, 'both')}
      />
    </SideBySide>
  );
});
