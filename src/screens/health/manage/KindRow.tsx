import type { ReactNode } from 'react';

import { formatLabel } from '../../../features/readings/kinds/label';
import type { ReadingKind } from '../../../features/readings/kinds/readingKind';
import { useLocalization } from '../../../shared/i18n/localization';
import { GradientShape } from '../../../shared/ui/graphics/GradientShape';
import { LinkRow } from '../../../shared/ui/rows/LinkRow';
import { getKindAppearance } from '../../../widgets/readings/kindAppearance';

interface KindRowProps {
  kind: ReadingKind;
  description: string;
  onPress: () => void;
}

/** A row of a `GroupCard` that opens one of the kind's settings. */
export function KindRow({ kind, description, onPress }: KindRowProps): ReactNode {
  const localization = useLocalization();
  const name = formatLabel(kind.name, localization);

  return (
    <LinkRow
      leading={<GradientShape shape="circle" {...getKindAppearance(kind)} />}
      title={name}
      description={description}
      accessibilityLabel={localization.t('common:labelWithValue', {
        label: name,
        value: description,
      })}
      onPress={onPress}
    />
  );
}
