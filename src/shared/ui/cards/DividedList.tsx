import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

interface DividedListProps {
  /** Set it in a container without horizontal padding. */
  isInset?: boolean;
  /** Every direct child counts as a row, so keep sheets outside. */
  children: ReactNode;
}

export function DividedList({ isInset, children }: DividedListProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset={isInset} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
