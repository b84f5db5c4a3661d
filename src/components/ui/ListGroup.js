import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';
import Card from './Card.js';

/** A card of a few rows with dividers. Use CardList for a list that can grow. */
export default function ListGroup({ children }) {
    return (
        <Card isFlush>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}
