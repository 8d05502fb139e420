import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { Button } from '../../../shared/ui/buttons/Button';
import { ListRow } from '../../../shared/ui/rows/ListRow';
import { BottomSheet } from '../../../shared/ui/sheets/BottomSheet';
import { Text } from '../../../shared/ui/text/Text';
import licenses from './licenses.json';

interface LicenseRowProps {
  asset: keyof typeof licenses;
}

/** Opens the full, untranslated license text, which must be distributed with the asset. */
export function LicenseRow({ asset }: LicenseRowProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { name, paragraphs } = licenses[asset];
  const title = t(`about.licenses.${asset}`);

  return (
    <View style={styles.row}>
      <ListRow title={title} description={name} onPress={() => setIsOpen(true)} />
      <BottomSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <Button variant="muted" label={t('common:close')} onPress={() => setIsOpen(false)} />
        }
      >
        {/* Focusable, so that a hardware keyboard can scroll the text. */}
        <View tabIndex={0} style={styles.paragraphs}>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} variant="detail" color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </View>
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg },
  paragraphs: { gap: spacing.md, paddingHorizontal: spacing.xs },
}));
