import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { WrappingRow } from '../../shared/ui/layout/WrappingRow';
import { Text } from '../../shared/ui/text/Text';

const MAX_COLUMN_COUNT = 3;

export interface Figure {
  label: string;
  value: string;
  detail?: string;
}

export function FigureTile({ label, value, detail }: Figure): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={compact([label, value, detail]).join(', ')}
      style={styles.tile}
    >
      <Text variant="detail" color="textSecondary" isCentered>
        {label}
      </Text>
      <Text variant="heading" isCentered>
        {value}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" color="textSecondary" isCentered>
          {detail}
        </Text>
      )}
    </View>
  );
}

/** Rows of equal length: four figures make two rows of two. */
export function FigureTiles({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  const rowCount = Math.ceil(figures.length / MAX_COLUMN_COUNT);

  return (
    <View style={styles.rows}>
      {chunk(figures, Math.ceil(figures.length / rowCount)).map((row, rowIndex) => (
        <WrappingRow key={rowIndex}>
          {row.map(figure => (
            <FigureTile key={figure.label} {...figure} />
          ))}
        </WrappingRow>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  rows: { gap: spacing.sm },
  tile: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
}));
