import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import AvatarRow from './dogs/AvatarRow.jsx';
import SpeedCheckCard from './treadmills/SpeedCheckCard.jsx';
import SectionHeader from './ui/SectionHeader.jsx';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('../context/FormatterContext.jsx', () => ({ useFormatter: () => ({ formatNumber: String }) }));

// Browsers wrap such a row, so the screenshots cannot show that Yoga does not.
test.each([
    ['AvatarRow', <AvatarRow key="row" />],
    ['SectionHeader', <SectionHeader key="header" title="This week" />],
    ['SpeedCheckCard', <SpeedCheckCard key="card" reading={{ speedMs: 0, revolutionsPerSec: 0 }} />],
])('%s has no child with both flexGrow and flexShrink', (_name, element) => {
    render(element);

    const childStyles = screen.toJSON().children.map((child) => StyleSheet.flatten(child.props.style));

    expect(childStyles.filter(({ flexGrow, flexShrink }) => flexGrow > 0 && flexShrink > 0)).toEqual([]);
});
