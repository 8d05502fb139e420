import type { ComponentProps, ReactNode } from 'react';

import type { NameWithStrength } from '../../features/medicines/medicineNames';
import { isolateDirection } from '../../shared/text/invisibleCharacters';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Text } from '../../shared/ui/text/Text';

type MedicineNameProps = NameWithStrength & Omit<ComponentProps<typeof Text>, 'children'>;

/**
 * A medicine's name, followed by its strength in a lighter style. `variant` defaults to
 * `bodyStrong`. A given `color` applies to the strength too.
 */
export function MedicineName({
  name,
  strength,
  variant = 'bodyStrong',
  color,
  ...textProps
}: MedicineNameProps): ReactNode {
  const styles = useStyles();

  return (
    <Text {...textProps} variant={variant} color={color}>
      {isolateDirection(name)}
      {strength !== '' && (
        <Text variant={variant} color={color ?? 'textSecondary'} style={styles.strength}>
          {` ${strength}`}
        </Text>
      )}
    </Text>
  );
}

const useStyles = createStyleHook(({ typography }) => ({
  strength: { fontFamily: typography.body.fontFamily },
}));
