const blank = {origins: [], links: [], parted: [], outdated: [], confirmedCount: 0};

/**
 * What a case remembers of its merges, on this device alone, under its `merging` key:
 * - `origins`: `{id, caseId, start, end}` for each recorder that came from another case, in ms by its own clock;
 * - `links`: `{from, to, apartMs, byHand}`, where adding `apartMs` to the clock of `to` gives that of `from`;
 * - `parted`: lists of the ids of entries that are not one event;
 * - `outdated`: `{field, value}` for each of the case's details that a file held and that was not taken;
 * - `confirmedCount`: how many entries the case had when the user confirmed its counts.
 */
export const memoryOf = (details) => ({...blank, ...details.merging});
