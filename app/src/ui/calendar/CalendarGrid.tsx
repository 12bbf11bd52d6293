import { isWithinPeriod, type IsoDate, type Period } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { getWeekdayIndex, type CalendarPage, type CalendarUnit } from './calendarPages';

// Slightly under a seventh and a third, so that rounding never wraps the last column.
const DAY_WIDTH_PCT = 14.28;
const CELL_WIDTHS = { day: `${DAY_WIDTH_PCT}%`, month: '33.3%', year: '25%' } as const;
const MAX_FONT_SCALE = 1.4;
const WEEKDAY_ROW_HEIGHT = 24;

interface CalendarGridProps {
  unit: CalendarUnit;
  page: CalendarPage;
  value: IsoDate | undefined;
  today: IsoDate;
  range: Period;
  /** Receives the first date of the pressed cell. */
  onChoose: (date: IsoDate) => void;
}

export function CalendarGrid({ unit, page, value, today, range, onChoose }: CalendarGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLongDate, formatMonth } = useFormat();
  const width = CELL_WIDTHS[unit];

  function getCellText(date: IsoDate): string {
    if (unit === 'month') {
      return formatMonth(date);
    }
    return unit === 'year' ? date.slice(0, 4) : String(Number(date.slice(8)));
  }

  return (
    <View style={[styles.grid, unit !== 'day' && styles.spread]}>
      {unit === 'day' && (
        <>
          {t('calendar.weekdayInitials')
            .split(' ')
            .map((initial, index) => (
              <Text
                key={index}
                aria-hidden
                variant="caption"
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={{ width, height: WEEKDAY_ROW_HEIGHT }}
              >
                {initial}
              </Text>
            ))}
          <View style={{ width: `${getWeekdayIndex(page.startsOn) * DAY_WIDTH_PCT}%` }} />
        </>
      )}
      {page.cells.map((cell) => {
        const text = getCellText(cell.startsOn);
        const isSelected = value !== undefined && isWithinPeriod(value, cell);
        const isDisabled = cell.endsOn < range.startsOn || cell.startsOn > range.endsOn;
        return (
          <Pressable
            key={cell.startsOn}
            aria-label={unit === 'day' ? formatLongDate(cell.startsOn) : text}
            aria-selected={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChoose(cell.startsOn)}
            style={[styles.cell, { width }, isDisabled && styles.disabled]}
          >
            <View
              style={[
                styles.highlight,
                unit !== 'day' && styles.wideHighlight,
                isWithinPeriod(today, cell) && { backgroundColor: colors.primaryContainer },
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'onPrimary' : 'onSurface'}
                maxFontSizeMultiplier={unit === 'month' ? 1.1 : MAX_FONT_SCALE}
              >
                {text}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Always six weeks high, so that the arrows stay in position. The margin gives each day a seventh of the screen.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    minHeight: WEEKDAY_ROW_HEIGHT + 6 * MIN_TOUCH_TARGET,
    marginHorizontal: -SPACING.xl,
  },
  spread: { alignContent: 'space-evenly' },
  cell: { minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
  highlight: { minWidth: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  wideHighlight: { minWidth: '84%' },
});
