import { isWithinPeriod, shiftDate, type IsoDate, type Period } from '@tandem/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { Column } from '../primitives/Column';
import { Row } from '../primitives/Row';
import { CalendarGrid } from './CalendarGrid';
import { clampDate, getCalendarPage, type CalendarUnit } from './calendarPages';

interface CalendarProps {
  value: IsoDate | undefined;
  onChange: (date: IsoDate) => void;
  today: IsoDate;
  /** The dates that can be chosen. */
  range: Period;
  isYearFirst: boolean;
}

export function Calendar({ value, onChange, today, range, isYearFirst }: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonthTitle } = useFormat();
  const [unit, setUnit] = useState<CalendarUnit>(isYearFirst ? 'year' : 'day');
  const [visibleDate, setVisibleDate] = useState(clampDate(value ?? today, range));
  const page = getCalendarPage(unit, visibleDate);
  const firstYear = page.startsOn.slice(0, 4);
  const title = {
    day: formatMonthTitle(visibleDate),
    month: firstYear,
    year: `${firstYear}–${page.endsOn.slice(0, 4)}`,
  }[unit];

  function chooseCell(date: IsoDate): void {
    if (unit === 'day') {
      onChange(date);
      return;
    }
    setVisibleDate(clampDate(date, range));
    setUnit(unit === 'year' ? 'month' : 'day');
  }

  return (
    <Column gap="sm">
      <Row gap="xs">
        <Row isFlexible>
          <Chip
            label={title}
            aria-label={`${title}, ${t(unit === 'year' ? 'calendar.showDays' : 'calendar.chooseYear')}`}
            trailingIcon={ChevronDown}
            onPress={() => setUnit(unit === 'year' ? 'day' : 'year')}
          />
        </Row>
        <IconButton
          icon={ChevronLeft}
          label={t(`calendar.previous.${unit}`)}
          isDisabled={page.startsOn <= range.startsOn}
          onPress={() => setVisibleDate(shiftDate(page.startsOn, { days: -1 }))}
        />
        <IconButton
          icon={ChevronRight}
          label={t(`calendar.next.${unit}`)}
          isDisabled={page.endsOn >= range.endsOn}
          onPress={() => setVisibleDate(shiftDate(page.endsOn, { days: 1 }))}
        />
      </Row>
      <CalendarGrid unit={unit} page={page} value={value} today={today} range={range} onChoose={chooseCell} />
      {!isYearFirst && isWithinPeriod(today, range) && (
        <Button label={t('common.today')} variant="tonal" isCompact onPress={() => onChange(today)} />
      )}
    </Column>
  );
}
