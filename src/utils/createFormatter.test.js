import { createFormatter } from './createFormatter.js';
import { formatClock, formatDuration } from './formatDuration.js';
import { getDefaultUnitSettings } from './units.js';

const metric = createFormatter({ languageTag: 'en-GB', unitsDistance: 'km', unitsWeight: 'kg' });
const imperial = createFormatter({ languageTag: 'en-US', unitsDistance: 'mi', unitsWeight: 'lb' });
const german = createFormatter({ languageTag: 'de-DE', unitsDistance: 'km', unitsWeight: 'kg' });
const nowMillis = new Date(2027, 0, 8, 12).getTime();

test('formats a speed in km/h', () => {
    expect(metric.speed.formatWithUnit(Math.PI * 0.5, 2)).toBe('5.65 km/h');
});

test('formats a distance in miles', () => {
    expect(imperial.distance.formatWithUnit(8046.72)).toBe('5.00 mi');
});

test("uses the locale's decimal separator", () => {
    expect(german.distance.format(3200)).toBe('3,20');
});

test('leaves grouping out of an input value', () => {
    expect(german.formatInputNumber(1200.5)).toBe('1200,5');
});

test.each([null, undefined, NaN])('formats the missing value %p as a dash', (value) => {
    expect(metric.speed.formatWithUnit(value)).toBe('–');
});

test('formats a calendar date without a time-zone shift', () => {
    expect(metric.formatDate('2027-01-08')).toBe('8 Jan 2027');
});

test.each([
    ['2027-01-08', 'Today'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-02', 'Saturday'],
    ['2027-01-01', '1 Jan'],
    ['2026-12-31', '31 Dec 2026'],
])('formats %s relative to 8 January 2027 as %p', (date, expectedText) => {
    expect(metric.formatRelativeDay(date, nowMillis)).toBe(expectedText);
});

test.each([
    [23, '0:23'],
    [768.9, '12:48'],
    [3723, '1:02:03'],
])('formats %p s as the clock %p', (durationSec, expectedText) => {
    expect(formatClock(durationSec)).toBe(expectedText);
});

test.each([
    [45, '45 s'],
    [1199, '20 min'],
    [3590, '1 h'],
    [3900, '1 h 5 min'],
])('formats %p s as the duration %p', (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
    ['metric', 'km', 'kg'],
    ['us', 'mi', 'lb'],
    ['uk', 'mi', 'kg'],
])('defaults the %s measurement system to %s and %s', (measurementSystem, unitsDistance, unitsWeight) => {
    expect(getDefaultUnitSettings(measurementSystem)).toEqual({ unitsDistance, unitsWeight });
});
