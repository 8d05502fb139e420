import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DoseListItem } from '../../features/doses/doseListItems';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { MedicineShape } from '../../widgets/medicines/MedicineShape';

const MAX_SHAPE_COUNT = 3;
const OVERLAP_WIDTH = 9;

interface ShapeStackProps {
  doses: DoseListItem[];
  size: number;
}

export function ShapeStack({ doses, size }: ShapeStackProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.stack}>
      {doses.slice(0, MAX_SHAPE_COUNT).map(dose => (
        <View key={dose.id} style={styles.disc}>
          <MedicineShape appearance={dose} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  stack: { flexDirection: 'row', paddingEnd: OVERLAP_WIDTH },
  disc: {
    marginEnd: -OVERLAP_WIDTH,
    padding: 2.5,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
