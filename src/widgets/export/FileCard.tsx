import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Card } from '../../shared/ui/cards/Card';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { Text } from '../../shared/ui/text/Text';
import { type FileKind, FileShape } from './FileShape';

interface FileCardProps {
  kind: FileKind;
  title: string;
  /** A short fact, such as the file's type or date. */
  subtitle: string;
  /** What the file holds. */
  description?: string;
  /** Buttons or fields under the description. */
  children?: ReactNode;
}

export function FileCard({
  kind,
  title,
  subtitle,
  description,
  children,
}: FileCardProps): ReactNode {
  const styles = useStyles();

  return (
    <Card>
      <View style={styles.header}>
        <ItemRow leading={<FileShape kind={kind} />} title={title} subtitle={subtitle} />
      </View>
      {description ? <Text>{description}</Text> : null}
      {children}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  // Cancels the row's own padding, which the card already provides.
  header: { marginVertical: -spacing.md },
}));
