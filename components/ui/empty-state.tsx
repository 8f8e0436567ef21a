import type { ReactElement, ReactNode } from 'react';

import { Label } from './label';
import { Stacked } from './screen';

/** Says why there is nothing, and its children say what to do next. */
export function EmptyState({ message, children }: { message: string; children?: ReactNode }): ReactElement {
  return (
    <Stacked>
      <Label centred weight="medium">
        {message}
      </Label>
      {children}
    </Stacked>
  );
}
