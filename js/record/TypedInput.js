import {limits} from '../catalog/Limits';
import {withPlainDigits} from '../time/Digits';

// Each reader takes what a user typed and returns `{value}`, or `{problem}` with the rule that it
// breaks and its limits.

/** A text's length as the limits count it: in code points, not UTF-16 units. */
const characterCount = (text) => Array.from(text).length;

const within = (value, rule, {min, max}) => (value >= min && value <= max ? {value} : {problem: {rule, min, max}});

/** Whole joules, with or without the unit. */
export const readEnergy = (text) =>
  within(Number(/^(\d+)\s*j?$/i.exec(withPlainDigits(text))?.[1]), 'energy', limits.energyJ);

/** Whole seconds within a range, typed as 150, 150 s or 2:30. */
export function readSeconds(text, range) {
  const [, seconds, minutes, rest] = /^(?:(\d+)\s*s?|(\d+):([0-5]\d))$/i.exec(withPlainDigits(text)) ?? [];
  return within(seconds ? Number(seconds) : minutes * 60 + Number(rest), 'seconds', range);
}

/** Text of at most `max` characters. An empty one is null, or refused where it is required. */
export function readText(text, max, {required = false} = {}) {
  const value = text.trim();
  if (!value) {
    return required ? {problem: {rule: 'empty'}} : {value: null};
  }
  const length = characterCount(value);
  return length > max ? {problem: {rule: 'tooLong', max, length}} : {value};
}

/** The energy presets with a typed one added, in rising order. */
export function readAddedPreset(text, presets) {
  if (presets.length >= limits.presetCount.max) {
    return {problem: {rule: 'presetCount', ...limits.presetCount}};
  }
  const {value, problem} = readEnergy(text);
  if (problem) {
    return {problem};
  }
  return presets.includes(value)
    ? {problem: {rule: 'presetRepeated', value}}
    : {value: [...presets, value].sort((a, b) => a - b)};
}

/** The energy presets without one of them. */
export const withoutPreset = (presets, joules) =>
  presets.length > limits.presetCount.min
    ? {value: presets.filter((preset) => preset !== joules)}
    : {problem: {rule: 'presetCount', ...limits.presetCount}};
