import {MINUTE, SECOND} from '../../catalog/Limits';
import {areClose, closeAfter} from './Moments';

/** A run of CPR or a pause that lasts longer than these suggests a missed tap. */
export const longest = {runMs: 5 * MINUTE, pauseMs: MINUTE};

const isSwitch = ({type}) => type === 'cpr_start' || type === 'cpr_pause';
const needsPause = ({type}) => type === 'shock' || type === 'rhythm_check';

/** An episode's moments without double taps of CPR start or pause, and with such taps that changed places put right. */
function withSwitchesInOrder(moments) {
  const switches = moments
    .filter(isSwitch)
    .filter(({type, at}, index, all) => !(all[index - 1]?.type === type && areClose(all[index - 1].at, at)));
  const types = new Map(switches.map((moment) => [moment, moment.type]));
  switches.forEach((moment, index) => {
    const type = types.get(moment);
    const [next, afterNext] = [switches[index + 1], switches[index + 2]];
    const repeats = type === (types.get(switches[index - 1]) ?? 'cpr_pause');
    if (repeats && next && next.type !== type && areClose(moment.at, next.at) && afterNext?.type !== type) {
      types.set(moment, next.type).set(next, type);
    }
  });
  return moments
    .filter((moment) => needsPause(moment) || types.has(moment))
    .map((moment) => (types.has(moment) ? {...moment, type: types.get(moment)} : moment));
}

/**
 * Cuts an episode at each CPR start and pause into stretches `{kind, from, to, next, held}`. `kind` is 'run' or
 * 'pause', `next` is the kind that follows, and `held` has the shocks and rhythm checks in it.
 */
function stretchesOf(episode, to) {
  const moments = withSwitchesInOrder(episode.moments);
  const stretches = [];
  let early = [];
  moments.forEach((moment, index) => {
    const [before, current] = [stretches.at(-2), stretches.at(-1)];
    if (isSwitch(moment)) {
      const [kind, from] = [moment.type === 'cpr_start' ? 'run' : 'pause', Math.min(moment.at, to)];
      if (current) {
        Object.assign(current, {to: from, next: kind});
      }
      stretches.push({kind, from, to, next: null, held: early});
      early = [];
    } else if (current?.kind !== 'run') {
      current?.held.push(moment);
    } else if (closeAfter(moments, index, 'cpr_pause')) {
      early.push(moment);
    } else if (areClose(current.from, moment.at)) {
      before?.held.push(moment);
    } else {
      current.held.push(moment);
    }
  });
  return stretches;
}

const addPause = (at) => ({type: 'cpr_pause', at});

function gapsInRun({from, to, next, held}) {
  if (held.length > 0) {
    // A rhythm check and the shock that follows it lack the same pause.
    return held
      .filter(({at}, index) => index === 0 || at - held[index - 1].at > longest.pauseMs)
      .map(({type, at}) => ({kind: 'duringCpr', type, at, fix: addPause(at - SECOND)}));
  }
  if (next === 'run') {
    return [{kind: 'twoStarts', at: from, until: to, fix: addPause(to - SECOND)}];
  }
  const middle = from + Math.floor((to - from) / 2 / SECOND) * SECOND;
  return to - from > longest.runMs ? [{kind: 'longRun', at: from, until: to, fix: addPause(middle)}] : [];
}

function gapsInPause({from, to, next, held}, goesOn) {
  const lastHeld = held.findLast(({at}) => at >= from && at - from <= longest.pauseMs);
  const gap = {at: from, until: to, fix: {type: 'cpr_start', at: (lastHeld?.at ?? from) + SECOND}};
  if (next === 'pause') {
    return [{kind: 'twoPauses', ...gap}];
  }
  // A confirmation holds only while the pause keeps its times.
  const confirmKey = `${from}/${goesOn && !next ? '' : to}`;
  return to - from > longest.pauseMs ? [{kind: 'longPause', confirmKey, ...gap}] : [];
}

/**
 * Takes an episode (see `findPhases`), and the present in ms if it is still going on. Returns its `runs` of CPR, its
 * `pauses` (see `stretchesOf`) and the `gaps` in them. One whose end nobody recorded is followed to its last event.
 */
export function findCompressions(episode, now) {
  const to = episode.ended ? episode.to : Math.max(now ?? -Infinity, episode.moments.at(-1)?.at ?? episode.from);
  const stretches = stretchesOf(episode, to);
  const gaps = stretches.flatMap((stretch) =>
    stretch.kind === 'run' ? gapsInRun(stretch) : gapsInPause(stretch, now !== undefined),
  );
  if (stretches[0]?.kind === 'pause') {
    const fix = {type: 'cpr_start', at: Math.min(episode.from, stretches[0].from - SECOND)};
    gaps.unshift({kind: episode.opener ? 'noStart' : 'noFirstStart', at: stretches[0].from, fix});
  }
  return {
    runs: stretches.filter(({kind}) => kind === 'run'),
    pauses: stretches.filter(({kind}) => kind === 'pause'),
    gaps,
  };
}
