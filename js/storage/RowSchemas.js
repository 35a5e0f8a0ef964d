import * as v from 'valibot';
import {limits} from '../catalog/Limits';
import {clockMovesSchema} from '../record/merge/KnownMoves';
import {caseSchema, entrySchema} from '../record/Schema';

const whole = ({min, max}) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const instant = caseSchema.entries.startedAt;
const id = caseSchema.entries.id;

export const activeRow = v.nullable(id);

/** A Case, with what only this device knows about it. None of the additions is exported. */
export const caseRow = v.object({
  ...caseSchema.entries,
  eventCount: v.optional(v.number(), 0),
  unexported: v.optional(v.boolean(), true),
  rebuilt: v.optional(v.boolean()),
  clockMoves: v.optional(clockMovesSchema),
  reopened: v.nullish(v.object({at: instant, endedAt: v.nullable(instant)})),
});

/** A page of entries. `here` marks those that were logged on this device. */
export const pageRow = v.pipe(v.array(v.object({...entrySchema.entries, here: v.optional(v.boolean())})), v.nonEmpty());

export const timerRow = v.pipe(
  v.object({
    caseId: id,
    durationS: whole(limits.timerS),
    startedAt: v.nullable(instant),
    remainingS: whole({min: 0, max: limits.timerS.max}),
    status: v.picklist(['idle', 'running', 'paused', 'done']),
  }),
  v.check(({status, startedAt}) => startedAt !== null || status === 'idle' || status === 'paused'),
);

export const settingsRow = v.object({
  energyPresetsJ: v.pipe(v.array(whole(limits.energyJ)), v.nonEmpty(), v.maxLength(limits.presetCount.max)),
  adrenalineIntervalS: whole(limits.adrenalineIntervalS),
  soundOn: v.boolean(),
  logTimerEnd: v.boolean(),
  deviceName: entrySchema.entries.source,
  clock24h: v.boolean(),
});

export const phrasesRow = v.array(v.object({id, group: v.string(), text: v.string(), order: v.number()}));
