import {colours} from '../../../theme/Colours';
import {markup} from './Markup';

/** The paper's measurements in CSS pixels. A page of this size fits A4 and Letter inside any browser's margins. */
export const paper = {
  width: 700,
  height: 920,
  text: 12,
  line: 17,
  runningHead: 26,
  heading: 36,
  labelBox: {width: 230, height: 100},
  factName: 118,
  times: 140,
  tile: 62,
  signatures: 84,
  fontFamily: 'Roboto-Regular, Roboto, Helvetica, Arial, sans-serif',
};

const {text, muted, teal, outline, line, purple, section, fieldLine, cream} = colours;

export const paperStyle = markup`<style>
@page { margin: 10mm }
body { margin: 0 }
.page { width: ${paper.width}px; margin: 0 auto; color: ${text}; font: ${paper.text}px/${paper.line}px ${paper.fontFamily};
  font-synthesis: none; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact }
.page + .page { break-before: page; page-break-before: always }
.page * { box-sizing: border-box; margin: 0 }
.page > * { break-inside: avoid }
.page :is(h1, h2, b) { font-family: Roboto-Medium, Roboto, Helvetica, Arial, sans-serif; font-weight: 600 }
.page svg { display: block }
.page .muted { color: ${muted} }
.page .small { font-size: 10px; line-height: 14px; color: ${muted}; padding-top: 4px }
.page .running { display: flex; justify-content: space-between; height: ${paper.runningHead}px; font-size: 11px }
.page .head { display: flex; gap: 12px; align-items: flex-start }
.page .head > :first-child { flex: 1 }
.page h1 { display: inline-block; font-size: 22px; line-height: 34px; padding-right: 8px }
.page .training { display: inline-block; vertical-align: 3px; padding: 1px 10px; border: 2px solid ${purple};
  border-radius: 12px; color: ${purple} }
.page .blank { padding: 4px 7px; border: 1px dashed ${fieldLine}; border-radius: 6px; color: ${muted} }
.page .label { width: ${paper.labelBox.width}px; height: ${paper.labelBox.height}px }
.page h2 { height: ${paper.heading - 6}px; margin-bottom: 6px; padding-top: 10px; border-bottom: 1px solid ${outline};
  font-size: 14px; color: ${teal} }
.page .gap { margin-bottom: 3px; padding: 2px 8px; border-left: 4px solid ${text}; background: ${cream} }
.page .fact { display: flex; padding: 1px 0 }
.page .fact > :first-child { flex: none; width: ${paper.factName}px; color: ${muted} }
.page .item { display: inline-block }
.page .tiles { display: flex; gap: 6px; height: ${paper.tile + 6}px; padding-bottom: 6px }
.page .tile { flex: 1; padding: 4px 8px; border: 1px solid ${outline}; border-radius: 8px; white-space: nowrap }
.page .value { display: block; font-size: 17px; line-height: 21px }
.page .absent { font-size: 13px; color: ${muted} }
.page .tile .small { padding: 0 }
.page .day { padding: 1px 4px; background: ${section} }
.page .row { display: flex; padding: 1px 0; border-bottom: 1px solid ${line} }
.page .row > :not(:last-child) { flex: none; width: ${paper.times / 2}px; white-space: nowrap }
.page .signatures { display: flex; gap: 12px; height: ${paper.signatures}px; padding-top: 14px }
.page .signatures > * { flex: 1 }
</style>`;
