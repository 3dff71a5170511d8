import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import Card from './Card';
import Divider from './Divider';

/** A card of rows with a divider between each two. */
const ListCard = ({ style, children, ...cardProps }) => (
  <Card style={[styles.card, style]} {...cardProps}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export default ListCard;

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 0 },
});
