import {words} from '../../wording';
import {isolated} from '../../wording/Isolation';
import {showApart} from './ConflictRow';
import {Side, SideBySide} from './SideBySide';

const shows = {
  label: (label) => (label ? isolated(label) : words.merge.noLabel),
  training: (training) => (training ? words.common.training : words.merge.notTraining),
  startedAt: showApart,
  endedAt: (end, other, clock24h) =>
    end ? words.merge.closedAt(showApart(end, other ?? end, clock24h)) : words.common.active,
};

/** Both versions of one of the case's own details. A tap chooses the one to keep. */
export function DetailRow({item: conflict, view: {clock24h}, onChoose}) {
  const {field, stored, incoming, chosen} = conflict;
  return (
    <SideBySide testID="detail-row" title={words.merge.detailTitles[field]}>
      {Object.entries({stored: [stored, incoming], incoming: [incoming, stored]}).map(([side, values]) => (
        <Side
          key={side}
          testID={`choose-${side}`}
          name={words.merge.sides[side]}
          selected={chosen === side}
          onTap={() => onChoose('details', field, side)}
        >
          {shows[field](...values, clock24h)}
        </Side>
      ))}
    </SideBySide>
  );
}
