import type {ReactElement} from 'react';
import {cardStyles} from './Card';
import {ItemRow, type ItemRowProps} from './ItemRow';

interface Props extends Omit<ItemRowProps, 'style'> {
  /** What a screen reader says in place of the row's text. */
  label?: string;
}

/** A row on a card of its own. */
export function ListRow({label, ...row}: Props): ReactElement {
  return <ItemRow {...row} aria-label={label} style={cardStyles.card} />;
}
