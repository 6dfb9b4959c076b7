import { createFormatter } from '../../utils/createFormatter.js';
import { createDogFormSchema, getDogFormValues } from './dogForm.js';

function validateForm(typedValues, unitsDistance = 'km') {
    const formatter = createFormatter({ languageTag: 'en-GB', unitsDistance, unitsWeight: 'kg' });
    const values = { ...getDogFormValues(null, null, formatter), name: 'Juno', ...typedValues };
    return createDogFormSchema(formatter).validateSync(values);
}

test.each(['10.5', '10,5', ' 10.5 ', '10.5 km', '10,5KM', '１０.５'])('the goal %j is 10,500 m', (weeklyGoalM) => {
    expect(validateForm({ weeklyGoalM }).weeklyGoalM).toBe(10_500);
});

test('converts thresholds and height from imperial units', () => {
    expect(validateForm({ walkMaxMs: '3', trotMaxMs: '10', shoulderHeightM: '15' }, 'mi')).toMatchObject({
        walkMaxMs: expect.closeTo(1.341),
        trotMaxMs: expect.closeTo(4.47),
        shoulderHeightM: expect.closeTo(0.381),
    });
});

test('trims a name and keeps its accents and emoji', () => {
    expect(validateForm({ name: '  Zoë 🐶 ' }).name).toBe('Zoë 🐶');
});

test.each([
    ['a blank name', { name: '   ' }, 'Enter a name.'],
    ['a 61-character name', { name: 'a'.repeat(61) }, 'Use 60 characters or fewer.'],
    ['equal thresholds', { walkMaxMs: '10', trotMaxMs: '10,0' }, 'Running must start at a higher speed'],
    ['decreasing thresholds', { walkMaxMs: '10', trotMaxMs: '9' }, 'Running must start at a higher speed'],
    ['a blank threshold', { walkMaxMs: '' }, 'Enter a speed.'],
    ['a height typed in metres', { shoulderHeightM: '0.38' }, 'from 10 to 120 cm'],
    ['an ambiguous goal', { weeklyGoalM: '1,200' }, 'could mean 1200 or 1.2'],
])('refuses %s', (_description, typedValues, expectedMessage) => {
    expect(() => validateForm(typedValues)).toThrow(expectedMessage);
});
