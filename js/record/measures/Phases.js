import {SECOND} from '../../catalog/Limits';
import {inTimelineOrder} from '../Entries';
import {areClose, closeAfter, momentsOf, nextAfter} from './Moments';

const phaseAfter = {rosc: 'rosc', termination: 'terminated'};
const showsArrest = ({type}) => type === 'cpr_start' || type === 'shock';
const treatsArrest = (moment) => showsArrest(moment) || moment.type === 'cpr_pause' || moment.type === 'adrenaline';
const tellsPhase = (moment) => showsArrest(moment) || /^(cpr_pause|rearrest|rosc|termination)$/.test(moment.type);

/** Whether a phase is an episode of arrest, and not time with a pulse or after a Termination. */
export const isEpisode = ({kind}) => kind === 'arrest' || kind === 'rearrest';

/** Whether the moment at an index is a late tap from before the phase began: one that nothing later carries on from. */
function belongsBefore(phase, moments, index) {
  if (!areClose(phase.from, moments[index].at)) {
    return false;
  }
  const next = nextAfter(moments, index, (moment) => tellsPhase(moment) && !areClose(phase.from, moment.at));
  return !showsArrest(moments[index]) || !next || next.type === 'rearrest';
}

function resumedGap({type, at}, {opener}) {
  return opener.type === 'rosc'
    ? {kind: 'noRearrest', type, at, fix: {type: 'rearrest', at: at - SECOND}}
    : {kind: 'afterTermination', type, at, fix: {entryId: opener.entry.id}};
}

/**
 * Takes a case's moments and its start (ms). Returns the `phases` that follow one another from the start, and the
 * `gaps` in that story. A phase is `{kind, from, to, opener, ended, moments}`: `opener` is the moment that began it,
 * `ended` says that a ROSC or Termination closed it, and `to` is null for the last.
 */
export function findPhases(moments, start) {
  const phases = [{kind: 'arrest', from: start, to: null, opener: null, ended: false, moments: []}];
  const gaps = [];
  function begin(kind, opener) {
    const from = Math.max(opener.at, phases.at(-1).from);
    Object.assign(phases.at(-1), {to: from, ended: kind !== 'rearrest'});
    phases.push({kind, from, to: null, opener, ended: false, moments: []});
  }

  function takeRearrest(phase, moment) {
    if (!isEpisode(phase)) {
      begin('rearrest', moment);
    } else if (phase.opener && showsArrest(phase.opener)) {
      gaps.at(-1).fix = {entryId: moment.entry.id};
      phase.opener = moment;
    } else if (phase.moments.some(showsArrest) && !areClose(phase.from, moment.at)) {
      gaps.push({kind: 'noRosc', at: moment.at, fix: {type: 'rosc', at: phase.moments.at(-1).at + SECOND}});
      begin('rearrest', moment);
    }
  }

  function takeOutsideEpisode(phase, moment, index) {
    const rearrest = closeAfter(moments, index, 'rearrest');
    if (rearrest) {
      begin('rearrest', rearrest);
    } else if (belongsBefore(phase, moments, index)) {
      phases.at(-2).moments.push(moment);
      return;
    } else if (showsArrest(moment)) {
      gaps.push(resumedGap(moment, phase));
      begin('rearrest', moment);
    }
    phases.at(-1).moments.push(moment);
  }

  moments.forEach((moment, index) => {
    const phase = phases.at(-1);
    if (moment.type in phaseAfter) {
      if (phaseAfter[moment.type] !== phase.kind) {
        begin(phaseAfter[moment.type], moment);
      }
    } else if (moment.type === 'rearrest') {
      takeRearrest(phase, moment);
    } else if (isEpisode(phase)) {
      phase.moments.push(moment);
    } else if (treatsArrest(moment)) {
      takeOutsideEpisode(phase, moment, index);
    }
  });
  return {phases, gaps};
}

/** Takes `findPhases`' phases. Returns the ROSC or Termination (an entry) that the case ended with, or null. */
export const endingEntry = (phases) => (isEpisode(phases.at(-1)) ? null : phases.at(-1).opener.entry);

/** Takes a case's entries in any order. Returns how it ended: 'rosc', 'termination' or null. */
export const endingOf = (entries) =>
  endingEntry(findPhases(momentsOf(inTimelineOrder(entries)), -Infinity).phases)?.type ?? null;
