import {words} from '../../../wording';
import {isolated} from '../../../wording/Isolation';

// A fact is a line of the report: `{name, lead?, items}`. The lead stands out, and the items follow it.

export const BETWEEN_ITEMS = ' · ';

/** A user's text on one line, so that it can neither pose as a line of the report nor reorder the one that it is in. */
export const quoted = (text) => isolated(text.replace(/[\s\u0085]+/g, ' ').trim());

/** An entry's energy and text, or ''. */
export const detailIn = ({energyJ, text}) =>
  [energyJ && words.common.joules(energyJ), text && quoted(text)].filter(Boolean).join(', ');

/** What stands between a fact's lead and its items. */
export const afterLead = ({lead, items}) => (lead && items.length > 0 ? ': ' : '');
