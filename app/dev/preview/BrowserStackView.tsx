import type { ReactElement } from 'react';
import type { StackViewProps } from '../../src/navigation/StackViewProps';

export function BrowserStackView({ items, backgroundColor }: StackViewProps): ReactElement {
  return (
    <div style={{ flex: 1, position: 'relative' }}>
      {items.map(({ key, element }, index) => (
        <div
          key={key}
          style={{
            position: 'absolute',
            inset: 0,
            display: 'flex',
            flexDirection: 'column',
            backgroundColor,
            // Unlike `display: none`, this keeps a covered screen's layout and scroll position.
            visibility: index === items.length - 1 ? 'inherit' : 'hidden',
          }}
        >
          {element}
        </div>
      ))}
    </div>
  );
}
