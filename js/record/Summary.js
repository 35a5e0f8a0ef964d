import {endOf} from './Cases';
import {toMs} from './Instants';

// The phase that an entry type begins, by the phase that it finds.
const nextPhase = {
  arrest: {rosc: 'rosc', termination: 'terminated'},
  rearrest: {rosc: 'rosc', termination: 'terminated'},
  rosc: {rearrest: 'rearrest', termination: 'terminated'},
  terminated: {rosc: 'rosc', rearrest: 'rearrest', cpr_start: 'arrest'},
};

function findPhases(ordered, start, end) {
  const phases = [{kind: 'arrest', from: start, to: end}];
  for (const entry of ordered) {
    const current = phases.at(-1);
    const kind = nextPhase[current.kind][entry.type];
    if (kind) {
      current.to = Math.min(end, Math.max(start, toMs(entry.at)));
      phases.push({kind, from: current.to, to: end});
    }
  }
  return phases.filter((phase) => phase.to > phase.from);
}

/**
 * Takes a case and its entries in timeline order. Returns its start and end (ms), its shocks, doses and ROSCs
 * (entries), and the phases `{kind, from, to}` that fill the time between start and end.
 */
export function summarise(details, ordered, now) {
  const start = toMs(details.startedAt);
  const end = endOf(details, now);
  const ofType = (type) => ordered.filter((entry) => entry.type === type);
  return {
    start,
    end,
    shocks: ofType('shock'),
    doses: ofType('adrenaline'),
    roscs: ofType('rosc'),
    phases: findPhases(ordered, start, end),
  };
}
