import { emailSchema, type Language } from '@tandem/core';
import { act, fireEvent, renderHook, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform, ScrollView } from 'react-native';
import { useFormat, type Format } from '../../src/i18n/useFormat';
import * as ui from '../../src/ui';
import { INPUT_CASES, PRESSABLE_CASES } from './controlCases';
import { measureTouchTarget } from './measureTouchTarget';
import { createUiWrapper, renderUi } from './renderUi';
import { TestForm } from './TestForm';

const EXPECTED_TOUCH_TARGET = Platform.OS === 'android' ? 48 : 44;

async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
}

describe('accessibility', () => {
  it.each(PRESSABLE_CASES)('%s has the role %s, the label "%s" and a full touch target', (_, role, name, element) => {
    renderUi(element);

    const { width, height } = measureTouchTarget(screen.getByRole(role, { name }));

    expect(Math.min(width, height)).toBeGreaterThanOrEqual(EXPECTED_TOUCH_TARGET);
  });

  it.each(INPUT_CASES)('%s has the label "%s" and the height of a touch target', (_, label, element) => {
    renderUi(element);

    expect(measureTouchTarget(screen.getByLabelText(label)).height).toBeGreaterThanOrEqual(EXPECTED_TOUCH_TARGET);
  });

  it('exposes a screen title as a heading', () => {
    renderUi(<ui.Screen header="large" title="Insurance" />);

    expect(screen.getByRole('heading', { name: 'Insurance' })).toBeOnTheScreen();
  });
});

describe('Text', () => {
  it('shows markup in a member’s text literally', () => {
    renderUi(<ui.Text boldPart="$72.00">{'<b>Clinique</b> pays $72.00.'}</ui.Text>);

    expect(screen.getByText('<b>Clinique</b> pays $72.00.')).toBeOnTheScreen();
  });
});

describe('Button', () => {
  it('ignores a press while loading', async () => {
    const onPress = jest.fn();
    renderUi(<ui.Button label="Submit" isLoading onPress={onPress} />);

    await pressButton('Submit');

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('ProgressBar', () => {
  it.each([
    [0.55, 55],
    [1.2, 100],
    [NaN, 0],
  ])('reports the fraction %d as %d percent', (fraction, expectedPct) => {
    renderUi(<ui.ProgressBar label="Goal" fraction={fraction} />);

    expect(screen.getByRole('progressbar', { name: 'Goal' })).toHaveAccessibilityValue({ now: expectedPct });
  });
});

describe('ListScreen', () => {
  it('titles each run of items once', () => {
    renderUi(
      <ui.ListScreen
        items={['2027-01-09', '2027-01-04', '2026-12-18']}
        getKey={(date) => date}
        getSectionTitle={(date) => date.slice(0, 4)}
        renderItem={(date) => <ui.ListRow title={date} />}
      />,
    );

    expect(screen.getAllByRole('heading').map((heading) => heading.children)).toEqual([['2027'], ['2026']]);
  });
});

describe('ChipGroup', () => {
  it('scrolls a preselected chip to the centre of the screen', () => {
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
    renderUi(
      <ui.ChipGroup
        isScrollable
        label="Relation"
        options={[{ value: 'other', label: 'Other' }]}
        value="other"
        onChange={jest.fn()}
      />,
    );
    const x = Dimensions.get('window').width / 2 + 100;

    fireEvent(screen.getByRole('radio'), 'layout', { nativeEvent: { layout: { x, width: 60 } } });

    expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ x: 150 }));
  });
});

describe('Stepper', () => {
  it.each([
    ['42', 42],
    ['4,25 %', 4.25],
    ['250', 100],
    ['', 0],
  ])('reads the text "%s" as %d', async (text, expectedPct) => {
    const onChange = jest.fn();
    renderUi(<ui.Stepper label="Rate" valuePct={5} hasDecimals onChange={onChange} />);

    await userEvent.paste(screen.getByLabelText('Rate'), text);

    expect(onChange).toHaveBeenLastCalledWith(expectedPct);
  });

  it('keeps a typed decimal separator in a whole percent', async () => {
    const onChange = jest.fn();
    renderUi(<ui.Stepper label="Share" valuePct={2} onChange={onChange} />);

    await userEvent.type(screen.getByLabelText('Share'), '.5');

    expect(onChange).toHaveBeenLastCalledWith(2.5);
  });

  it('stops a step at maxPct', async () => {
    const onChange = jest.fn();
    renderUi(<ui.Stepper label="Share" valuePct={98} onChange={onChange} />);

    await pressButton('Increase Share');

    expect(onChange).toHaveBeenCalledWith(100);
  });
});

describe('RadioGroup', () => {
  it('includes the description in an option’s label', () => {
    const options = [{ value: 1, label: 'Atelier Boréal', description: 'CT300001' }];

    renderUi(<ui.RadioGroup label="Plan" options={options} value={1} onChange={jest.fn()} />);

    expect(screen.getByLabelText('Atelier Boréal, CT300001')).toBeOnTheScreen();
  });
});

describe('AmountField', () => {
  it('formats the amount after editing', async () => {
    renderUi(<TestForm>{(field) => <ui.AmountField {...field} label="Amount" />}</TestForm>);

    await userEvent.type(screen.getByLabelText('Amount'), '20000');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20,000.00');
  });
});

describe('BottomSheet', () => {
  function renderSheet(onClose = jest.fn()) {
    renderUi(
      <ui.Screen title="Beneficiaries">
        <ui.BottomSheet isOpen title="Edit beneficiary" onClose={onClose} />
      </ui.Screen>,
    );
  }

  it('hides the screen behind it from screen readers', () => {
    renderSheet();

    expect(screen.getByRole('heading')).toHaveTextContent('Edit beneficiary');
  });

  it('closes on a press of the scrim', async () => {
    const onClose = jest.fn();
    renderSheet(onClose);

    await pressButton('Dismiss');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes on the hardware back button, which only Android has', () => {
    const onClose = jest.fn();
    renderSheet(onClose);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('fields', () => {
  it('shows the translated error after blur', async () => {
    renderUi(<TestForm schema={emailSchema}>{(field) => <ui.EmailField {...field} label="Email" />}</TestForm>);

    await userEvent.type(screen.getByLabelText('Email'), 'camille');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter an email like name@example.com.');
  });

  it('offers "next" on the return key of every input but the last', () => {
    renderUi(
      <ui.Screen>
        <ui.TextInput label="Transit number" />
        <ui.TextInput label="Account number" />
      </ui.Screen>,
    );

    expect(screen.getByLabelText('Transit number')).toHaveProp('enterKeyHint', 'next');
    expect(screen.getByLabelText('Account number')).toHaveProp('enterKeyHint', 'done');
  });

  it.each([
    ['12500', '12,500'],
    ['12500,5', '12,500.50'],
    ['1.2.3', '1.2.3'],
  ])('shows the large amount %s as %s after blur', async (typedText, expectedText) => {
    renderUi(<TestForm>{(field) => <ui.HeroAmountField {...field} label="Amount" />}</TestForm>);

    await userEvent.paste(screen.getByLabelText('Amount'), typedText);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedText);
  });

  it('shows the large amount as typed while it has the focus', async () => {
    renderUi(<TestForm>{(field) => <ui.HeroAmountField {...field} label="Amount" />}</TestForm>);

    await userEvent.type(screen.getByLabelText('Amount'), '12500', { skipBlur: true });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12500');
  });

  it('keeps the six digits of a pasted code', async () => {
    renderUi(<TestForm>{(field) => <ui.CodeField {...field} label="Code" />}</TestForm>);

    await userEvent.paste(screen.getByLabelText('Code'), ' 082-915');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('082915');
  });

  it('chooses a birth date by year, month and day', async () => {
    renderUi(
      <TestForm>{(field) => <ui.DateField {...field} today="2027-01-10" label="Birth date" isYearFirst />}</TestForm>,
    );

    await pressButton('Birth date');
    await pressButton('Earlier years');
    await pressButton('2004');
    await pressButton('February');
    await pressButton('February 29, 2004');

    expect(screen.getByRole('button', { name: 'Birth date' })).toHaveTextContent('Feb 29, 2004');
  });

  it('disables the days after maxDate', async () => {
    renderUi(
      <TestForm>
        {(field) => <ui.DateField {...field} today="2027-01-10" label="Service date" maxDate="2027-01-10" />}
      </TestForm>,
    );

    await pressButton('Service date');

    expect(screen.getByRole('button', { name: 'January 10, 2027' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'January 11, 2027' })).toBeDisabled();
  });
});

describe('useFormat', () => {
  it.each<[Language, string, (format: Format) => string]>([
    ['en', '+$50.00', (format) => format.formatSignedAmount(5000)],
    ['fr', '−50,00 $', (format) => format.formatSignedAmount(-5000)],
    ['fr', '1234,50', (format) => format.formatAmountText(123_450)],
    ['fr', '4,25 %', (format) => format.formatPercent(4.25)],
    ['en', '+8.2%', (format) => format.formatSignedPercent(8.24)],
    ['en', '0.0%', (format) => format.formatSignedPercent(-0.01)],
    ['en', 'Jan 4', (format) => format.formatShortDate('2027-01-04')],
    ['en', 'Dec 31, 2026', (format) => format.formatShortDate('2026-12-31')],
    ['fr', '1er mars 2027', (format) => format.formatLongDate('2027-03-01')],
    ['fr', 'Décembre 2026', (format) => format.formatMonthTitle('2026-12-18')],
    ['en', 'Jan 4, 5:12 p.m.', (format) => format.formatDateTime(new Date(2027, 0, 4, 17, 12).toISOString())],
    ['fr', '4 janv., 1 h 37', (format) => format.formatDateTime(new Date(2027, 0, 4, 1, 37).toISOString())],
  ])('writes, in %s, "%s"', (language, expectedText, getText) => {
    const { result } = renderHook(useFormat, { wrapper: createUiWrapper(language) });

    expect(getText(result.current).replace(/\s/g, ' ')).toBe(expectedText);
  });
});
