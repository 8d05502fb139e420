import range from 'lodash/range';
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
import { Text } from '../../shared/ui/text/Text';

const AMOUNTS = [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1.5];
/** The side of one tablet's square in the SVG's `viewBox`. */
const CELL_SIZE = 30;
const TABLET_RADIUS = 12;
const TILE_IMAGE_SIZE = 36;
const ICON_SIZE = 22;

export function isTabletUnit(doseUnit: DoseUnit): boolean {
  return doseUnit === 'tablet' || doseUnit === 'pill';
}

/** One circle for each tablet, filled as far as `amount` uses it. */
function TabletsImage({ amount, size }: { amount: number; size: number }): ReactNode {
  const { colors } = useTheme();
  const tabletCount = Math.ceil(amount);
  // A stroke as wide as `TABLET_RADIUS`, on a circle of half that radius, draws a sector.
  const strokeLength = Math.PI * TABLET_RADIUS;

  return (
    <Svg
      width={tabletCount * size}
      height={size}
      viewBox={`0 0 ${tabletCount * CELL_SIZE} ${CELL_SIZE}`}
      fill="none"
      stroke={colors.accent}
    >
      {range(tabletCount).map(index => (
        <G
          key={index}
          transform={`translate(${(index + 0.5) * CELL_SIZE} ${CELL_SIZE / 2}) rotate(90)`}
        >
          <Circle r={TABLET_RADIUS} strokeWidth={2} />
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

function HalfTabletIcon(): ReactNode {
  return <TabletsImage amount={1 / 2} size={ICON_SIZE} />;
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
      icon={HalfTabletIcon}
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
      <BottomSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={title}>
        <ChoiceTiles
          label={title}
          maxColumnCount={3}
          options={AMOUNTS.map(doseAmount => ({
            value: doseAmount,
            label: formatDose({ doseAmount, doseUnit }, localization),
          }))}
          renderImage={amount => <TabletsImage amount={amount} size={TILE_IMAGE_SIZE} />}
          value={parseDoseAmount(value, doseUnit, localization).value}
          onChange={selectAmount}
        />
        <Text variant="detail" color="textSecondary" isCentered>
          {t('doses:fraction.message', { example: formatter.formatNumber(1.25) })}
        </Text>
      </BottomSheet>
    </>
  );
}
