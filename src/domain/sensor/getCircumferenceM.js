export function getCircumferenceM(rollerDiameterMm) {
    return (Math.PI * rollerDiameterMm) / 1000;
}
