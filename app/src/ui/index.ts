export { getFundColor, type ColorName } from './theme/colors';
export { ANIMATION_DURATION_MS, MIN_TOUCH_TARGET, RADIUS, SPACING } from './theme/metrics';
export { ThemeProvider } from './theme/ThemeProvider';
export { TONE_COLORS, type Tone } from './theme/tones';
export { useHasLargeText } from './theme/useHasLargeText';
export { useTheme } from './theme/useTheme';

export { Column } from './primitives/Column';
export { Divider } from './primitives/Divider';
export { Icon, type IconComponent } from './primitives/Icon';
export { Pressable, type Action } from './primitives/Pressable';
export { Row } from './primitives/Row';
export { Spinner } from './primitives/Spinner';
export { Text } from './primitives/Text';

export { FullBleed } from './screen/FullBleed';
export { ListScreen } from './screen/ListScreen';
export { Screen } from './screen/Screen';

export { AmountRow } from './content/AmountRow';
export { Banner } from './content/Banner';
export { BrandCard } from './content/BrandCard';
export { Card } from './content/Card';
export { ColorSwatch } from './content/ColorSwatch';
export { EmptyState } from './content/EmptyState';
export { HeroAmount } from './content/HeroAmount';
export { IconTile } from './content/IconTile';
export { Intro } from './content/Intro';
export { ListRow } from './content/ListRow';
export { Logo } from './content/Logo';
export { ProgressBar } from './content/ProgressBar';
export { RowGroup } from './content/RowGroup';
export { SectionHeader } from './content/SectionHeader';
export { SegmentedBar } from './content/SegmentedBar';
export { Skeleton } from './content/Skeleton';
export { SkeletonRows } from './content/SkeletonRows';
export { StatusBadge, type StatusBadgeProps } from './content/StatusBadge';
export { SuccessState } from './content/SuccessState';
export { Timeline, type TimelineStep } from './content/Timeline';

export { Button } from './controls/Button';
export { ButtonRow } from './controls/ButtonRow';
export { CheckboxRow } from './controls/CheckboxRow';
export { Chip } from './controls/Chip';
export { ChipGroup } from './controls/ChipGroup';
export { DropdownChip } from './controls/DropdownChip';
export { IconButton, type IconAction } from './controls/IconButton';
export type { Option } from './controls/Option';
export { RadioGroup } from './controls/RadioGroup';
export { SegmentedControl } from './controls/SegmentedControl';
export { Stepper } from './controls/Stepper';
export { Switch } from './controls/Switch';
export { SwitchRow } from './controls/SwitchRow';
export { TextLink } from './controls/TextLink';

export { BottomSheet } from './overlays/BottomSheet';
export { ConfirmSheet } from './overlays/ConfirmSheet';
export { OptionSheet } from './overlays/OptionSheet';
export { OverlayHost } from './overlays/OverlayHost';
export { useToast } from './overlays/useToast';

export { FieldFrame } from './inputs/FieldFrame';
export { FieldRow } from './inputs/FieldRow';
export { InputButton } from './inputs/InputButton';
export { SearchInput } from './inputs/SearchInput';
export { SelectInput } from './inputs/SelectInput';
export { TextInput } from './inputs/TextInput';

export { AmountField } from './fields/AmountField';
export { ChipField } from './fields/ChipField';
export { CodeField } from './fields/CodeField';
export { DateField } from './fields/DateField';
export { EmailField } from './fields/EmailField';
export { HeroAmountField } from './fields/HeroAmountField';
export { PasswordField } from './fields/PasswordField';
export { SelectField } from './fields/SelectField';
export { TextField } from './fields/TextField';
export { useField } from './fields/useField';
