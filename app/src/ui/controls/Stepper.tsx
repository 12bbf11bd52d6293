import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { AutoWidthInput } from '../inputs/AutoWidthInput';
import { useFieldScope } from '../inputs/FieldScopeContext';
import { useToast } from '../overlays/useToast';
import { announceMessage } from '../primitives/announceMessage';
import { FONTS, INPUT_FONT } from '../theme/typography';
import { IconButton } from './IconButton';

const BUTTON_SIZE = 36;
const PERCENT_TEXT = /^\d{0,3}([.,]\d{0,2})?$/;

interface StepperProps {
  /** For screen readers only. */
  label: string;
  valuePct: number;
  onChange: (valuePct: number) => void;
  maxPct?: number;
  stepPct?: number;
  /** Without it, a typed fraction is marked invalid. It still reaches `onChange`, so that the form can refuse it. */
  hasDecimals?: boolean;
}

/** A percent that can be stepped or typed. `onChange` receives only values from 0 to `maxPct`. */
export function Stepper({
  label,
  valuePct,
  onChange,
  maxPct = 100,
  stepPct = 5,
  hasDecimals = false,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const { setFocusedField } = useFieldScope();
  const showToast = useToast();
  const frameRef = useRef<View>(null);
  const [typedText, setTypedText] = useState<string>();
  const isInvalid = !hasDecimals && !Number.isInteger(valuePct);

  function stepBy(deltaPct: number): void {
    const roundedPct = Number((valuePct + deltaPct).toFixed(hasDecimals ? 2 : 0));
    const steppedPct = Math.min(maxPct, Math.max(0, roundedPct));
    setTypedText(undefined);
    onChange(steppedPct);
    announceMessage(formatPercent(steppedPct));
  }

  function changeText(text: string): void {
    const numberText = text.replace(/[\s%]/g, '');
    if (!PERCENT_TEXT.test(numberText)) {
      showToast(t('controls.percentInvalid', { max: formatPercent(maxPct) }), 'failure');
      return;
    }
    const typedPct = Number(`0${numberText.replace(',', '.')}`);
    if (typedPct > maxPct) {
      showToast(t('controls.percentTooHigh', { max: formatPercent(maxPct) }), 'failure');
    }
    setTypedText(typedPct > maxPct ? undefined : numberText);
    onChange(Math.min(maxPct, typedPct));
  }

  return (
    <View ref={frameRef} collapsable={false} style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('controls.decrease', { label })}
        variant="neutral"
        size={BUTTON_SIZE}
        isDisabled={valuePct <= 0}
        onPress={() => stepBy(-stepPct)}
      />
      <AutoWidthInput
        aria-label={label}
        value={typedText ?? formatNumber(valuePct)}
        suffix={t('controls.percentSuffix')}
        font={{ ...INPUT_FONT, fontFamily: FONTS.semiBold }}
        color={isInvalid ? 'error' : 'onSurface'}
        maxFontSizeMultiplier={1.5}
        inputMode={hasDecimals ? 'decimal' : 'numeric'}
        enterKeyHint="done"
        selectTextOnFocus
        onChangeText={changeText}
        onFocus={() => setFocusedField(frameRef.current)}
        onBlur={() => {
          setTypedText(undefined);
          setFocusedField(null);
        }}
      />
      <IconButton
        icon={Plus}
        label={t('controls.increase', { label })}
        variant="neutral"
        size={BUTTON_SIZE}
        isDisabled={valuePct >= maxPct}
        onPress={() => stepBy(stepPct)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 2, marginVertical: -6 },
});
