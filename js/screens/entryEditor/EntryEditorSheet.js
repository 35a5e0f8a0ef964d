import {useMemo, useState} from 'react';
import {limits} from '../../catalog/Limits';
import {Field, showProblems} from '../../controls/Field';
import {Hint} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {TimeEntry, useTimeDraft} from '../../controls/TimeEntry';
import {present} from '../../device/clock';
import {ask} from '../../prompts/Questions';
import {dropMessage, tell} from '../../prompts/Toasts';
import {doubtsAboutEntryTime, eventTimesOf} from '../../record/CaseEnds';
import {endOf, entryTimeLimits, presentFor} from '../../record/Cases';
import {toIso, toMs} from '../../record/Instants';
import {readEnergy, readText} from '../../record/TypedInput';
import {addEntry, editEntry} from '../../state/EntryActions';
import {useRecords, useSettings} from '../../state/Records';
import {words} from '../../wording';
import {confirmDespite} from '../common/flows/Doubts';
import {leave, unlessLeft} from '../common/frame/Leaving';
import {RouteSheet} from '../common/frame/RouteSheet';
import {DetailChoice, EnergyChoice, EventChoice, PhraseChoice} from './Choices';
import {FirstVersion, Making} from './Origin';

/** Edits the entry named by `entryId`. Without one it adds a past entry, starting from any `type` and `at` (ms). */
export function EntryEditorSheet({navigation, route}) {
  const {caseId, entryId, ...proposed} = route.params;
  const record = useRecords((data) => data.records[caseId]);
  const {details} = record;
  const clock24h = useSettings((settings) => settings.clock24h);
  const entry = record.entries.find(({id}) => id === entryId);
  const [original] = useState({
    at: entry ? toMs(entry.at) : (proposed.at ?? Math.min(endOf(details, present()), presentFor(details, present()))),
    type: entry?.type ?? proposed.type,
    energy: String(entry?.energyJ ?? ''),
    note: entry?.text ?? '',
  });
  const [typed, setTyped] = useState(original);
  const [tried, setTried] = useState(false);
  const around = useMemo(() => (entryId ? [] : eventTimesOf(record)), [entryId, record]);
  const time = useTimeDraft({at: original.at, around, clock24h, limits: () => entryTimeLimits(details, present())});

  const isNote = typed.type === 'note';
  const takesEnergy = typed.type === 'shock' || original.energy !== '';
  const event = typed.type ? {} : {problem: {rule: 'noEvent'}};
  const energy = takesEnergy && typed.energy.trim() ? readEnergy(typed.energy) : {value: null};
  const note = readText(typed.note, limits.noteLength, {required: isNote});

  const save = unlessLeft(navigation, async () => {
    setTried(true);
    const at = time.accept();
    const problem = time.problem() ?? event.problem ?? energy.problem ?? note.problem;
    if (problem) {
      showProblems();
      tell(words.entryEditor.refused(words.rules[problem.rule](problem)), {testID: 'toast'});
      return;
    }
    dropMessage();
    if (time.changed && !(await confirmDespite(doubtsAboutEntryTime(details, at)))) {
      return;
    }
    const content = {energyJ: energy.value, text: note.value};
    if (!entry) {
      addEntry({caseId, type: typed.type, at, ...content, addedLater: true});
    } else if (time.changed || energy.value !== entry.energyJ || typed.note.trim() !== original.note.trim()) {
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

  const change = (changes) => setTyped({...typed, ...changes});
  // A text that was tapped belongs to its event, and must not follow the entry to another. A typed one stays.
  const pickText = (type) => (text) => change({type, note: text, picked: text});
  const pickEvent = (type) =>
    change({type, note: type !== typed.type && typed.note === typed.picked ? '' : typed.note});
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
      changed={time.changed || ['type', 'energy', 'note'].some((name) => typed[name] !== original[name])}
      footer={footer}
    >
      {entry && <FirstVersion {...{record, entry, clock24h}} />}
      {proposed.at && <Hint testID="guessed-time">{words.entryEditor.guessedTime}</Hint>}
      <TimeEntry draft={time} onSubmit={save} />
      {!entry && <EventChoice value={typed.type} problem={shown(event.problem)} onChange={pickEvent} />}
      {takesEnergy && (
        <EnergyChoice
          value={typed.energy}
          problem={shown(energy.problem)}
          onChange={(value) => change({energy: value})}
        />
      )}
      <DetailChoice type={typed.type} value={note.value} onChange={pickText(typed.type)} />
      <Field
        multiline
        numberOfLines={2}
        testID="note-input"
        label={isNote ? words.entryEditor.note : words.entryEditor.optionalNote}
        value={typed.note}
        problem={shown(note.problem)}
        onChangeText={(value) => change({note: value})}
      />
      {!entry && (isNote || !typed.type) && <PhraseChoice value={note.value} onChange={pickText('note')} />}
      {entry && <Making {...{entry, clock24h}} />}
    </RouteSheet>
  );
}
