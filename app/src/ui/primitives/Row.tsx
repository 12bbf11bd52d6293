import type { ReactElement } from 'react';
import { Column, type FlexProps } from './Column';

interface RowProps extends FlexProps {
  /** Moves the children that do not fit to the next line. */
  isWrapping?: boolean;
}

export function Row({ align = 'center', isWrapping = false, style, ...props }: RowProps): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
