import { createFormatter } from '../../utils/createFormatter.js';
import { buildCorrection, createCorrectionSchema, getCorrectionDefaults } from './correctionForm.js';

const formatter = createFormatter({ languageTag: 'en-GB', unitsDistance: 'km', unitsWeight: 'kg' });
const dogs = [{ id: 'juno' }];
const session = { dogId: 'juno', activeSec: 600, topMs: 7.5, rollerDiameterMm: 50.0049 };

function validateForm(changes) {
    const values = { ...getCorrectionDefaults(session, formatter), ...changes };
    return createCorrectionSchema(session, formatter).validateSync(values);
}

test('an untouched diameter keeps its exact value', () => {
    expect(buildCorrection(validateForm({}), { session, dogs, formatter }).rollerDiameterMm).toBe(50.0049);
});

test('accepts a diameter with a decimal comma', () => {
    const values = validateForm({ rollerDiameterMm: ' 60,5 ' });

    expect(buildCorrection(values, { session, dogs, formatter }).rollerDiameterMm).toBe(60.5);
});

test('refuses a diameter that would make the top speed implausible', () => {
    expect(() => validateForm({ rollerDiameterMm: '150' })).toThrow('Enter a number from 20 to 100.');
});
