import {inChunksOf} from '../../../record/Chunks';
import {words} from '../../../wording';
import {drawChart} from './Chart';
import {afterLead, BETWEEN_ITEMS} from './Facts';
import {markup} from './Markup';
import {paper, paperStyle} from './PaperStyle';
import {linesOf, linesOfPieces} from './TextRoom';

// Safari, Firefox and iOS cannot number printed pages, so the report is cut into pages here. A block is
// `{html, height}`, and is never split. Heights are estimated generously; a page that still ran over would spill, and
// lose nothing.

const text = words.report;
const ITEMS_IN_BLOCK = 12;
const TILES_IN_ROW = 4;

const heightOf = (wording, room) => paper.line * linesOf(wording, paper.text, room);

function headBlock({heading, training, label, span, origin}) {
  const room = paper.width - paper.labelBox.width - 12;
  const lines = [label, span, origin].filter(Boolean).reduce((sum, line) => sum + heightOf(line, room), 0);
  return {
    html: markup`<div class="head"><div><h1>${heading}</h1>${training && markup`<b class="training">${training}</b>`}
      <p><b>${label}</b></p><p>${span}</p><p class="muted">${origin}</p></div>
      <div class="blank label">${text.patientLabel}</div></div>`,
    height: Math.max(paper.labelBox.height, 36 + lines),
  };
}

const gapBlock = ({sentence, effect}) => ({
  html: markup`<p class="gap"><b>${sentence}</b> ${effect}</p>`,
  height: heightOf(`${sentence} ${effect}`, paper.width - 20) + 7,
});

function factBlocks({name, lead, items}) {
  const chunks = items.length > 0 ? inChunksOf(ITEMS_IN_BLOCK, items) : [[]];
  return chunks.map((chunk, index) => {
    const opening = index === 0 && lead ? markup`<b>${lead}</b>${afterLead({lead, items})}` : '';
    const listed = chunk.map((item, at) => markup`${at > 0 && BETWEEN_ITEMS}<span class="item">${item}</span>`);
    const pieces = (opening ? [lead, ...chunk] : chunk).map((piece) => piece + BETWEEN_ITEMS);
    return {
      html: markup`<div class="fact"><p>${name}</p><p>${opening}${listed}</p></div>`,
      height: paper.line * linesOfPieces(pieces, paper.text, paper.width - paper.factName) + 2,
    };
  });
}

const smallBlock = (note) => ({
  html: markup`<p class="small">${note}</p>`,
  height: 4 + 14 * linesOf(note, 10, paper.width),
});

function chartBlock(content) {
  const {svg, height} = drawChart(content, {width: paper.width, textSize: 11, fontFamily: paper.fontFamily});
  const legend = smallBlock(words.chart.legend);
  return {html: markup`<div>${svg}${legend.html}</div>`, height: height + legend.height};
}

const tile = ({name, value, absent, definition}) =>
  markup`<div class="tile">${name}<b class="value ${absent && 'absent'}">${value}</b><p class="small">${definition}</p></div>`;

function tilesBlock(tiles) {
  const rows = inChunksOf(TILES_IN_ROW, tiles).map((row) => markup`<div class="tiles">${row.map(tile)}</div>`);
  return {html: markup`<div>${rows}</div>`, height: rows.length * (paper.tile + 6)};
}

function rowBlock({day, clock, elapsed, name, detail, remarks}) {
  if (day) {
    return {html: markup`<p class="day"><b>${day}</b></p>`, height: paper.line + 2, leads: true};
  }
  return {
    html: markup`<div class="row"><p>${clock}</p><p class="muted">${elapsed}</p>
      <p>${name && markup`<b>${name}</b>&ensp;`}${detail}${remarks && markup` <span class="muted">[${remarks}]</span>`}</p></div>`,
    height: heightOf(`${name}  ${detail} [${remarks}]`, paper.width - paper.times) + 3,
  };
}

const signaturesBlock = {
  html: markup`<div class="signatures">${text.signers.map((signer) => markup`<p class="blank">${signer}: ${text.signature}</p>`)}</div>`,
  height: paper.signatures,
};

const headingBlock = (title) => ({html: markup`<h2>${title}</h2>`, height: paper.heading, leads: true});

/** Fills pages with `[title, blocks]` sections. A block that `leads` stays with the next one. */
function paginate(sections) {
  const pages = [[]];
  let room = paper.height - paper.runningHead;
  const put = (block) => {
    pages.at(-1).push(block);
    room -= block.height;
  };
  for (const [title, own] of sections.filter(([, blocks]) => blocks.length > 0)) {
    const blocks = title ? [headingBlock(title), ...own] : own;
    const needs = (index) => (blocks[index]?.height ?? 0) + (blocks[index]?.leads ? needs(index + 1) : 0);
    blocks.forEach((block, index) => {
      if (needs(index) > room && !blocks[index - 1]?.leads) {
        pages.push([]);
        room = paper.height - paper.runningHead;
        if (title && index > 0) {
          put(headingBlock(text.continued(title)));
        }
      }
      put(block);
    });
  }
  return pages;
}

/** The report (see `describeCase`) as HTML for printing: a style sheet and numbered pages. */
export function writePaper(content) {
  const {banner, identity, gaps, confirmed, handover, measures, rows, footnote} = content;
  const {sections} = text;
  const entries = [...rows.map(content.describeRow).map(rowBlock), ...(footnote ? [smallBlock(footnote)] : [])];
  const pages = paginate([
    [null, [headBlock(content)]],
    [sections.gaps, [...gaps, ...confirmed].map(gapBlock)],
    [sections.handover, handover.flatMap(factBlocks)],
    [sections.course, [chartBlock(content)]],
    [
      sections.measures,
      [tilesBlock(measures.tiles), ...measures.facts.flatMap(factBlocks), smallBlock(measures.method)],
    ],
    // The signatures never stand on a page of their own.
    [sections.entries, [...entries.slice(0, -1), {...entries.at(-1), leads: true}, signaturesBlock]],
  ]);
  const page = (blocks, index) => {
    const place = [...identity, text.page(index + 1, pages.length)].join(BETWEEN_ITEMS);
    const runningHead = markup`<div class="running muted"><p>${banner}</p><p>${place}</p></div>`;
    return markup`<section class="page">${runningHead}${blocks.map(({html}) => html)}</section>`;
  };
  return markup`${paperStyle}${pages.map(page)}`.source;
}
