import {useState} from 'react';
import {limits} from '../../catalog/Limits';
import {Field} from '../../controls/Field';
import {Hint} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {ask} from '../../controls/Questions';
import {TimeEntry, useTimeDraft} from '../../controls/TimeEntry';
import {tell} from '../../controls/Toasts';
import {endOf, entryTimeLimits, entryTimeProblem} from '../../record/Cases';
import {toIso, toMs} from '../../record/Instants';
import {readEnergy, readText} from '../../record/TypedInput';
import {addEntry, editEntry} from '../../state/EntryActions';
import {useRecords, useSettings} from '../../state/Records';
import {showClock, showDay} from '../../time/Display';
import {words} from '../../wording';
import {leave, whileInFront} from '../common/InFront';
import {RouteSheet} from '../common/RouteSheet';
import {EnergyChoice, EventChoice} from './Choices';

/** Edits the entry named by `entryId`, or adds a past one where there is none. */
export function EntryEditorSheet({navigation, route}) {
  const {caseId, entryId} = route.params;
  const {details, entries} = useRecords((data) => data.records[caseId]);
  const clock24h = useSettings((settings) => settings.clock24h);
  const entry = entries.find(({id}) => id === entryId);
  const [original] = useState({
    at: entry ? toMs(entry.at) : Math.min(endOf(details, Date.now()), Date.now()),
    type: entry?.type,
    energy: String(entry?.energyJ ?? ''),
    note: entry?.text ?? '',
  });
  const [typed, setTyped] = useState(original);
  const [tried, setTried] = useState(false);
  const time = useTimeDraft(original.at, clock24h);

  const isNote = typed.type === 'note';
  const takesEnergy = typed.type === 'shock' || original.energy !== '';
  const energy = takesEnergy && typed.energy.trim() ? readEnergy(typed.energy) : {value: null};
  const note = readText(typed.note, limits.noteLength, {required: isNote});

  const save = whileInFront(navigation, () => {
    setTried(true);
    const at = time.accept((instant) => entryTimeProblem(toIso(instant), entryTimeLimits(details, Date.now())));
    if (at === null || !typed.type || energy.problem || note.problem) {
      tell(words.entryEditor.refused, {testID: 'toast'});
      return;
    }
    const content = {energyJ: energy.value, text: note.value};
    if (!entry) {
      addEntry({caseId, type: typed.type, at, ...content});
    } else if (at !== original.at || energy.value !== entry.energyJ || typed.note !== original.note) {
      editEntry(entry, {at: toIso(at), ...content});
    }
    leave(navigation);
  });

  async function remove() {
    const {deleteTitle: title, deleteBody: body} = words.entryEditor;
    if (await ask({title, body, confirm: words.common.delete, danger: true})) {
      editEntry(entry, {deleted: true});
      leave(navigation);
    }
  }

  const setter = (name) => (value) => setTyped({...typed, [name]: value});
  const shown = (problem) => (tried ? problem : null);
  const footer = (
    <>
      {entry && <Pill testID="entry-delete" kind="danger" text={words.common.delete} onTap={remove} />}
      <Pill testID="entry-save" kind="filled" text={words.common.save} onTap={save} />
    </>
  );
  return (
    <RouteSheet
      title={entry ? words.events[entry.type] : words.timeline.addEntry}
      training={details.training}
      dirty={typed.note !== original.note}
      changed={time.changed || typed.energy !== original.energy || typed.type !== original.type}
      footer={footer}
    >
      <TimeEntry draft={time} onSubmit={save} />
      {!entry && (
        <EventChoice value={typed.type} problem={shown(!typed.type && {rule: 'noEvent'})} onChange={setter('type')} />
      )}
      {takesEnergy && <EnergyChoice value={typed.energy} problem={shown(energy.problem)} onChange={setter('energy')} />}
      <Field
        multiline
        numberOfLines={3}
        testID="note-input"
        label={isNote ? words.entryEditor.note : words.entryEditor.optionalNote}
        value={typed.note}
        problem={shown(note.problem)}
        onChangeText={setter('note')}
      />
      {entry && (
        <Hint>
          {words.entryEditor.madeOn(
            entry.source,
            `${showDay(entry.createdAt)}, ${showClock(entry.createdAt, clock24h)}`,
          )}
        </Hint>
      )}
    </RouteSheet>
  );
}
