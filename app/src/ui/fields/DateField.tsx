import { isValidDate, type IsoDate } from '@tandem/core';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Calendar } from '../calendar/Calendar';
import { PickerInput, type PickerAppearance } from '../inputs/PickerInput';
import { BottomSheet } from '../overlays/BottomSheet';
import { useField, type FieldProps } from './useField';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output>, PickerAppearance {
  minDate?: IsoDate;
  maxDate?: IsoDate;
  /** The plan's date, which can differ from the phone's. */
  today: IsoDate;
  /** Asks for the year, then the month, then the day: for a birth date or a distant goal. */
  isYearFirst?: boolean;
}

/** Holds an `IsoDate`, or an empty string before one is chosen. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minDate = '1900-01-01',
  maxDate = '2199-12-31',
  today,
  isYearFirst = false,
  ...appearance
}: DateFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { text, errorText, onChange, onBlur } = useField({ control, name, errorText: appearance.errorText });
  const [isOpen, setIsOpen] = useState(false);
  const date = isValidDate(text) ? text : undefined;

  function closeCalendar(): void {
    setIsOpen(false);
    onBlur();
  }

  return (
    <>
      <PickerInput
        placeholder={t('controls.choose')}
        {...appearance}
        errorText={errorText}
        valueText={date === today ? t('common.today') : date && formatDate(date)}
        icon={CalendarIcon}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      <BottomSheet title={appearance.label} isOpen={isOpen} onClose={closeCalendar}>
        <Calendar
          value={date}
          today={today}
          range={{ startsOn: minDate, endsOn: maxDate }}
          isYearFirst={isYearFirst}
          onChange={(chosenDate) => {
            onChange(chosenDate);
            closeCalendar();
          }}
        />
      </BottomSheet>
    </>
  );
}
