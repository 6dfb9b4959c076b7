import { getAxisTicks } from '../../utils/getAxisTicks.js';
import { formatWeightWithUnit } from './formatWeight.js';

const MIN_AXIS_SPAN_RATIO = 0.1;
const AXIS_INTERVAL_COUNT = 3;

/** Orders entries oldest first. Of two on one date, the one saved last comes last. */
export function compareWeightEntries(first, second) {
    if (first.date === second.date) return first.updatedAt - second.updatedAt;
    return first.date < second.date ? -1 : 1;
}

export function sortWeightEntries(weightEntries) {
    return [...weightEntries].sort(compareWeightEntries);
}

/** Returns the last entry of each date, oldest first: the points of a weight chart. */
export function listDailyWeights(weightEntries) {
    return sortWeightEntries(weightEntries).filter((entry, index, entries) => entry.date !== entries[index + 1]?.date);
}

/** Returns the axis ticks for weights in a display unit. The axis spans at least 10%, so that noise looks flat. */
export function getWeightTicks(values) {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const padding = Math.max(0, max * MIN_AXIS_SPAN_RATIO - (max - min)) / 2;
    return getAxisTicks(min - padding, max + padding, AXIS_INTERVAL_COUNT);
}

/** Compares the last of `weights` with the first: "Down 2.0 kg since 1 Sep 2026". Null for fewer than two. */
export function describeWeightChange(weights, formatter) {
    if (weights.length < 2) return null;

    const changeKg = weights.at(-1).kg - weights[0].kg;
    const sinceText = `since ${formatter.formatDate(weights[0].date)}`;
    const changeText = formatWeightWithUnit(Math.abs(changeKg), formatter);
    if (changeText === formatWeightWithUnit(0, formatter)) return `No change ${sinceText}`;
    return `${changeKg > 0 ? 'Up' : 'Down'} ${changeText} ${sinceText}`;
}
