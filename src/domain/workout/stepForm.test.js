import { buildDistanceStep, buildTimedStep } from '../../../tests/support/workouts.js';
import { createFormatter } from '../../utils/createFormatter.js';
import { createStepFormSchema, getStepFormValues, getStepFromForm } from './stepForm.js';

function submitForm(typedValues, unitsDistance = 'km') {
    const formatter = createFormatter({ languageTag: 'en-GB', unitsDistance, unitsWeight: 'kg' });
    const values = { ...getStepFormValues(null, formatter), ...typedValues };
    return getStepFromForm(createStepFormSchema(formatter).validateSync(values));
}

test.each([
    ['1', '30'],
    ['1,5', ''],
    [' 1.5 ', '0'],
    ['', '90'],
])('reads %j minutes and %j seconds as 90 s', (minutes, seconds) => {
    expect(submitForm({ minutes, seconds })).toEqual(buildTimedStep('trot', 90));
});

test.each([
    ['', ''],
    ['0', '0'],
    ['360', '1'],
])('refuses %j minutes and %j seconds', (minutes, seconds) => {
    expect(() => submitForm({ minutes, seconds })).toThrow('Enter a time from 1 second to 6 hours.');
});

test('stores a distance typed in yards as metres', () => {
    expect(submitForm({ target: 'distance', distanceM: '100' }, 'mi')).toEqual(buildDistanceStep('trot', 91.44));
});

test('requires the distance of a distance step', () => {
    expect(() => submitForm({ target: 'distance' })).toThrow('Enter a distance.');
});

test('ignores invalid text in a hidden field', () => {
    expect(submitForm({ target: 'distance', distanceM: '200', minutes: 'abc' })).toEqual(
        buildDistanceStep('trot', 200),
    );
});

test('gives a rest a time even if the distance target was selected', () => {
    expect(submitForm({ gait: 'rest', target: 'distance', distanceM: '200' })).toEqual(buildTimedStep('rest', 120));
});
