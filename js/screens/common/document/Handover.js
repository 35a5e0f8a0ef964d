import {findRepeats} from '../../../record/Marks';
import {words} from '../../../wording';
import {detailIn} from './Facts';

const {handover: text, report} = words;

/** The handover's facts, from `measure`'s result. `clock` shows an instant. */
export function describeHandover({events, roscs, ending, rhythms, doubts}, {active, clock}) {
  const happened = ({type, at}) => report.at(words.events[type], clock(at));

  function given(name, type, absent = '') {
    const repeats = findRepeats(events(type).map(({entry}) => entry));
    const items = events(type).map(({entry, at}) => {
      const item = report.at(detailIn(entry) || absent, clock(at));
      return repeats.has(entry.id) ? text.marked(item, words.marks.repeat) : item;
    });
    return {name, type, items};
  }

  function withCount({name, type, items}) {
    const count = text.count(items.length, type);
    return items.length > 0 ? {name, items, lead: doubts(type) ? text.notFinal(count) : count} : {name, items};
  }

  const turns = [...roscs, ...events('rearrest'), ...events('termination')].sort((a, b) => a.at - b.at);
  const found = (order, {name, at}) => report.at(order(name), clock(at));
  const facts = [
    {name: text.ending, lead: ending ? happened(ending) : active ? text.stillInArrest : text.noEnding, items: []},
    turns.some(({entry}) => entry !== ending) && {name: text.turns, items: turns.map(happened)},
    {
      name: text.rhythm,
      items: rhythms.length > 0 ? [found(text.first, rhythms[0]), found(text.last, rhythms.at(-1))] : [],
    },
    withCount(given(text.shocks, 'shock', text.noEnergy)),
    withCount(given(words.events.adrenaline, 'adrenaline')),
    withCount(given(words.events.amiodarone, 'amiodarone')),
    given(words.events.airway, 'airway'),
    given(words.events.access, 'access'),
  ];
  return facts
    .filter(Boolean)
    .map((fact) => (fact.lead || fact.items.length > 0 ? fact : {...fact, items: [report.none]}));
}
