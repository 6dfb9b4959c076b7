import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Divider from './Divider.jsx';

/** Puts a divider between its children. */
export default function RowList({ children }) {
    return (
        <View>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={child.key}>
                    {index > 0 && <Divider />}
                    {child}
                </Fragment>
            ))}
        </View>
    );
}
