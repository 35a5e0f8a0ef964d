import {words} from '../../../wording';

const {sections} = words.report;

const joined = (parts, between) => parts.filter(Boolean).join(between);
const factLine = ({name, lead, items}) => `${name}: ${joined([lead, items.join('; ')], '. ')}`;
const gapLine = ({sentence, effect}) => `- ${joined([sentence, effect], ' ')}`;
const tileLine = ({name, value, definition}) => `${name}: ${value} (${definition})`;

// Without bold type, a note that reads "ROSC" needs its name to be told from the event.
const rowLine = ({day, clock, elapsed, name, detail, remarks}) =>
  day ?? joined([clock, elapsed, joined([name || words.events.note, detail], ': '), remarks && `[${remarks}]`], '  ');

const section = (title, lines) => lines.length > 0 && joined([title.toUpperCase(), ...lines], '\n');

/** The report (see `describeCase`) as text to paste into an electronic record. It relies on no font or column. */
export function writeText(content) {
  const {heading, training, label, span, origin, banner, gaps, confirmed, handover, measures, rows, footnote} = content;
  const parts = [
    section(heading, [training, label, span, origin, banner]),
    section(sections.gaps, [...gaps, ...confirmed].map(gapLine)),
    section(sections.handover, handover.map(factLine)),
    section(sections.measures, [...measures.tiles.map(tileLine), ...measures.facts.map(factLine), measures.method]),
    section(sections.entries, [...rows.map(content.describeRow).map(rowLine), footnote]),
  ];
  return `${joined(parts, '\n\n')}\n`;
}
