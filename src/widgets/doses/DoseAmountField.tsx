import range from 'lodash/range';
import Contrast from 'lucide-react-native/icons/contrast';
import { type ReactNode, useState } from 'react';
import Svg, { Circle, G } from 'react-native-svg';

import type { DoseUnit } from '../../features/medicines/dose';
import { formatDose, formatDoseAmount, formatUnitName } from '../../features/medicines/formatDose';
import { parseDoseAmount } from '../../features/medicines/parseAmountText';
import { useLocalization } from '../../shared/i18n/localization';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { ChoiceTiles } from '../../shared/ui/choices/ChoiceTiles';
import { TextField, type TextFieldProps } from '../../shared/ui/fields/TextField';
import { BottomSheet } from '../../shared/ui/sheets/BottomSheet';

const AMOUNTS = [1 / 4, 1 / 3, 1 / 2, 3 / 4, 1.5, 2.5];
const CELL_SIZE = 30;
const TABLET_RADIUS = 12;
const IMAGE_HEIGHT = 40;

export function isTabletUnit(doseUnit: DoseUnit): boolean {
  return doseUnit === 'tablet' || doseUnit === 'pill';
}

/** One circle for each tablet, filled as far as `amount` uses it. */
function TabletsImage({ amount }: { amount: number }): ReactNode {
  const { colors } = useTheme();
  const tabletCount = Math.ceil(amount);
  // A stroke as wide as `TABLET_RADIUS`, on a circle of half that radius, draws a sector.
  const strokeLength = Math.PI * TABLET_RADIUS;

  return (
    <Svg width={tabletCount * CELL_SIZE} height={IMAGE_HEIGHT} fill="none" stroke={colors.accent}>
      {range(tabletCount).map(index => (
        <G
          key={index}
          transform={`translate(${(index + 0.5) * CELL_SIZE} ${IMAGE_HEIGHT / 2}) rotate(90)`}
        >
          <Circle r={TABLET_RADIUS} strokeWidth={1.5} />
          <Circle
            r={TABLET_RADIUS / 2}
            strokeWidth={TABLET_RADIUS}
            strokeDasharray={[(amount - index) * strokeLength, strokeLength]}
          />
        </G>
      ))}
    </Svg>
  );
}

export interface DoseAmountFieldProps extends TextFieldProps {
  doseUnit: DoseUnit;
  value: string;
  onChangeText: (text: string) => void;
}

/** For tablets it also offers the common fractions, since the decimal keypad has no slash. */
export function DoseAmountField({ doseUnit, ...fieldProps }: DoseAmountFieldProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, value, onChangeText } = fieldProps;
  const title = t('doses:fraction.title');

  function selectAmount(doseAmount: number): void {
    setIsSheetOpen(false);
    onChangeText(formatDoseAmount({ doseAmount, doseUnit }, localization));
  }

  const fractionButton = isTabletUnit(doseUnit) && (
    <IconButton
      icon={Contrast}
      iconSize={20}
      accessibilityLabel={t('common:labelWithValue', { label: title, value: label })}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <>
      <TextField
        inputMode="decimal"
        suffix={formatUnitName(doseUnit, localization)}
        control={fractionButton}
        {...fieldProps}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        message={t('doses:fraction.message', { example: formatter.formatNumber(1.25) })}
      >
        <ChoiceTiles
          label={title}
          maxColumnCount={3}
          options={AMOUNTS.map(doseAmount => ({
            value: doseAmount,
            label: formatDose({ doseAmount, doseUnit }, localization),
          }))}
          renderImage={amount => <TabletsImage amount={amount} />}
          value={parseDoseAmount(value, doseUnit, localization).value}
          onChange={selectAmount}
        />
      </BottomSheet>
    </>
  );
}
