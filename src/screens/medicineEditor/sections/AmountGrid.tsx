import type { ReactNode } from 'react';

import { FieldGrid } from '../form/FieldGrid';
import { AmountField } from '../form/NumberField';

interface AmountGridProps {
  /** In the order in which the keyboard's Next key visits them. */
  fields: { field: string; label: string }[];
}

export function AmountGrid({ fields }: AmountGridProps): ReactNode {
  return (
    <FieldGrid>
      {fields.map(({ field, label }, index) => (
        <AmountField key={field} field={field} nextField={fields[index + 1]?.field} label={label} />
      ))}
    </FieldGrid>
  );
}
